import { z } from 'zod';
import { type Schedule, scheduleSchema } from '../../model/setup';
import { newId } from '../edits/edit';
import { DAYS_FROM_MONDAY } from '../week';

export const scheduleDraftOf = (schedule?: Schedule): Schedule =>
  schedule ?? {
    id: newId(),
    days: DAYS_FROM_MONDAY,
    start: '09:00',
    end: '17:00',
    action: 'silenceGroup',
    targetId: '',
    enabled: true,
  };

export const scheduleDraftSchema = scheduleSchema
  .extend({ targetId: z.string() })
  .superRefine(({ action, targetId }, context) => {
    if (targetId) return;
    const message = action === 'profile' ? 'Choose a profile' : 'Choose a group';
    context.addIssue({ code: 'custom', path: ['targetId'], message });
  });
