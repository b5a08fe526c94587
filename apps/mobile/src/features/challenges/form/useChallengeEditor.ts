import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { Challenge } from '../../../replies';
import { useAccount, useRuntime } from '../../../runtime/hooks';
import { useAction, type Action } from '../../../ui/useAction';
import { useFormat } from '../../../ui/useFormat';
import { useCompanyTime } from '../useChallenges';
import {
  typedChallenge,
  typedChallengeSchema,
  type ChallengeFields,
  type TypedChallenge,
} from './typedChallenge';

export type ChallengeControl = Control<TypedChallenge, unknown, ChallengeFields>;

export interface ChallengeEditor {
  control: ChallengeControl;
  hasChanges: boolean;
  hasProblems: boolean;
  isDone: boolean;
  /** Also saves the changes to a challenge that is published already. */
  publish: Action<[]>;
  saveDraft: Action<[]>;
  deleteDraft(): Promise<void>;
}

export function useChallengeEditor(saved?: Challenge): ChallengeEditor {
  const { challenges } = useAccount();
  const { recorder } = useRuntime().services;
  const { unit } = useFormat();
  const { today } = useCompanyTime();
  const [id] = useState(() => saved?.id ?? recorder.randomUuid());
  const [isDone, setIsDone] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedChallengeSchema(today, unit, saved)),
    defaultValues: typedChallenge(today, unit, saved),
  });

  const finish = (): void => setIsDone(true);
  const send = saved ? challenges.update : challenges.create;
  return {
    control,
    hasChanges: formState.isDirty,
    hasProblems: Object.keys(formState.errors).length > 0,
    isDone,
    publish: useAction<[]>(
      handleSubmit((fields) => send(id, { ...fields, isDraft: false }).then(finish)),
    ),
    saveDraft: useAction<[]>(
      handleSubmit((fields) => send(id, { ...fields, isDraft: true }).then(finish)),
    ),
    deleteDraft: () => challenges.deleteDraft(id).then(finish),
  };
}
