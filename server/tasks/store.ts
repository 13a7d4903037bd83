export type TaskName = 'printDocuments' | 'sendMail';

export interface TaskStore {
  /** The task is queued with the transaction's commit, and once for each record at a time. */
  add(name: TaskName, recordId: string): Promise<void>;
}
