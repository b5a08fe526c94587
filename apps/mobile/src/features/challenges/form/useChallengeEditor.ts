import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { isLastingRefusal } from '../../../api/errors';
import type { Challenge } from '../../../replies';
import { useAccount, useRuntime } from '../../../runtime/hooks';
import { changedFields } from '../../../ui/form/changedFields';
import { useAction, type Action } from '../../../ui/useAction';
import { useFormat } from '../../../ui/useFormat';
import { useProfile } from '../../useProfile';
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
  const { db, challenges } = useAccount();
  const { recorder } = useRuntime().services;
  const profile = useProfile();
  const { unit } = useFormat();
  const { today } = useCompanyTime();
  const [id] = useState(() => saved?.id ?? recorder.randomUuid());
  // What the fields were filled from. A sync may since have brought another manager's edit.
  const [shown, setShown] = useState(saved);
  const [isDone, setIsDone] = useState(false);
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(typedChallengeSchema(today, unit, saved)),
    defaultValues: typedChallenge(today, unit, profile, saved),
  });

  async function save(fields: ChallengeFields, isDraft: boolean): Promise<void> {
    const send = shown ? challenges.update : challenges.create;
    try {
      await send(id, { ...fields, isDraft, revision: shown?.revision });
      setIsDone(true);
    } catch (error) {
      if (shown && isLastingRefusal(error)) await showLatest();
      throw error;
    }
  }

  /** Lays what this manager has typed over the challenge as it now is. */
  async function showLatest(): Promise<void> {
    const latest = await db.challenges.find(id);
    if (!latest) return;
    const theirs = typedChallenge(today, unit, profile, latest);
    const mine = changedFields(typedChallenge(today, unit, profile, shown), getValues());
    const fixed = latest.status === 'active' && {
      metric: latest.metric,
      startDate: latest.startDate,
    };
    reset({ ...theirs, ...mine, ...fixed }, { keepDefaultValues: true });
    setShown(latest);
  }

  return {
    control,
    hasChanges: formState.isDirty,
    hasProblems: Object.keys(formState.errors).length > 0,
    isDone,
    publish: useAction<[]>(handleSubmit((fields) => save(fields, false))),
    saveDraft: useAction<[]>(handleSubmit((fields) => save(fields, true))),
    deleteDraft: () => challenges.deleteDraft(id).then(() => setIsDone(true)),
  };
}
