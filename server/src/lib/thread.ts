import { on, once } from 'node:events';
import { Worker, parentPort, type MessagePort } from 'node:worker_threads';

import type { Settings } from './hosting/settings';

/** A worker that answers questions one at a time, in order. If it dies, so does the process. */
export class Thread<Question, Answer> {
  private readonly askers: ((answer: Answer) => void)[] = [];

  private constructor(private readonly worker: Worker) {
    worker.on('message', (answer: Answer) => this.askers.shift()?.(answer));
  }

  static async start<Question, Answer>(file: string, settings: Settings): Promise<Thread<Question, Answer>> {
    // It needs none of what the process was started with.
    const worker = new Worker(file, { workerData: settings, execArgv: [], env: {} });
    await once(worker, 'message');
    return new Thread(worker);
  }

  ask(question: Question): Promise<Answer> {
    return new Promise((resolve) => {
      this.askers.push(resolve);
      this.worker.postMessage(question);
    });
  }

  async close(): Promise<void> {
    this.worker.postMessage(null);
    await once(this.worker, 'exit');
  }
}

/** The worker's side. */
export async function answerQuestions<Question>(
  answer: (question: Question) => unknown,
  close: () => unknown,
): Promise<never> {
  const port = parentPort as MessagePort;
  port.postMessage('ready');
  for await (const [question] of on(port, 'message') as AsyncIterable<[Question | null]>) {
    if (!question) break;
    port.postMessage(await answer(question));
  }
  await close();
  process.exit();
}
