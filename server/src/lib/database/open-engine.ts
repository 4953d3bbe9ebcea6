import type { Settings } from '../hosting/settings';
import type { Engine } from './engine';

export async function openEngine({ databaseUrl, dataDir }: Settings): Promise<Engine> {
  return databaseUrl
    ? (await import('./mysql')).openMysql(databaseUrl)
    : (await import('./sqlite')).openSqlite(dataDir);
}
