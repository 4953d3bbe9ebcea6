import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

export async function compressFile(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function compressFiles(webDir: string): Promise<void> {
  const names = (await readdir(webDir, { recursive: true })).filter((name) => /\.(js|html|wav)$/.test(name));
  await Promise.all(names.map((name) => compressFile(path.join(webDir, name))));
}
