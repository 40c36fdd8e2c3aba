import { requiredContext } from './required';

export type Question = {
  title: string;
  message: string;
  action: string;
  cancel?: string;
  destructive?: boolean;
};

export type Notices = {
  /** A short message that goes away by itself. */
  notify(message: string): void;
  notifyError(error: unknown): void;
  confirm(question: Question): Promise<boolean>;
};

export const [NoticesContext, useNotices] = requiredContext<Notices>('notices');
