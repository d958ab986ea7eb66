export interface Job {
  name: string;
  data: object;
  runAt?: Date;
}

/** Names a kind of job and types its data. The data holds ids, never anyone's details. */
export class Queue<Data extends object> {
  constructor(readonly name: string) {}

  job(data: Data, runAt?: Date): Job {
    return { name: this.name, data, runAt };
  }
}
