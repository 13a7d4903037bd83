import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { useProvided } from './useProvided';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer(confirmed: boolean): void;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);
const OpenQuestionContext = createContext<OpenQuestion | undefined>(undefined);

/** Questions wait their turn, so that every caller gets its answer. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [waiting, setWaiting] = useState<OpenQuestion[]>([]);

  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        const asked: OpenQuestion = {
          ...question,
          answer(confirmed) {
            setWaiting((all) => all.filter((other) => other !== asked));
            resolve(confirmed);
          },
        };
        setWaiting((all) => [...all, asked]);
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      <OpenQuestionContext value={waiting[0]}>{children}</OpenQuestionContext>
    </ConfirmContext>
  );
}

export const useConfirm = () => useProvided(ConfirmContext, 'DialogProvider');
export const useOpenQuestion = () => use(OpenQuestionContext);
