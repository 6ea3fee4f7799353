import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore, useStoreApi } from '@/contexts/StoreContext';
import {
  createPlanFormSchema,
  type PlanFormInput,
  type PlanFormOutput,
} from '@/domain/plans/createPlanFormSchema';
import { schedulePlan } from '@/domain/plans/schedulePlan';
import { useFinishedLessonIds } from '@/hooks/learn/useFinishedLessonIds';
import { useToday } from '@/hooks/useToday';
import { createId } from '@/services/createId';

const DEFAULT_DAILY_MINUTES = 30;

export type PlanFormControl = Control<PlanFormInput, unknown, PlanFormOutput>;

/** Edits the plan with `planId`, or creates a plan when that is undefined. */
export function usePlanForm(planId: string | undefined) {
  const { clock } = useServices();
  const store = useStoreApi();
  const today = useToday();
  const finishedLessonIds = useFinishedLessonIds();
  const existingPlan = useAppStore((state) => state.examPlans.find(({ id }) => id === planId));
  const planTasks = useAppStore((state) => state.planTasks);
  const existingTasks = useMemo(
    () => planTasks.filter((task) => task.planId === planId),
    [planTasks, planId],
  );
  const savedTestDate = existingPlan?.testDate;
  const schema = useMemo(() => createPlanFormSchema(today, savedTestDate), [today, savedTestDate]);

  const form = useForm({
    resolver: zodResolver(schema),
    // Focus would open the keyboard over the other fields' errors.
    shouldFocusError: false,
    defaultValues: {
      name: existingPlan?.name ?? '',
      testDate: existingPlan?.testDate ?? '',
      topicIds: existingPlan?.topicIds ?? [],
      dailyMinutes: String(existingPlan?.dailyMinutes ?? DEFAULT_DAILY_MINUTES),
    },
  });

  const [testDate, topicIds, dailyMinutes] = useWatch({
    control: form.control,
    name: ['testDate', 'topicIds', 'dailyMinutes'],
  });
  const previewSchedule = useMemo(() => {
    const { data: plan } = schema
      .omit({ name: true })
      .safeParse({ testDate, topicIds, dailyMinutes });
    return plan && schedulePlan({ plan, today, existingTasks, finishedLessonIds });
  }, [schema, testDate, topicIds, dailyMinutes, today, existingTasks, finishedLessonIds]);

  /** Returns the id of the saved plan. */
  const savePlan = (values: PlanFormOutput): string => {
    const { upsertRecords, removeRecords } = store.getState();
    const plan = {
      id: createId(),
      createdAt: clock.now().toISOString(),
      ...existingPlan,
      ...values,
    };
    const { addedTasks, removedTaskIds } = schedulePlan({
      plan,
      today,
      existingTasks,
      finishedLessonIds,
    });
    upsertRecords('examPlans', [plan]);
    removeRecords('planTasks', removedTaskIds);
    upsertRecords(
      'planTasks',
      addedTasks.map((task) => ({ ...task, id: createId(), planId: plan.id, done: false })),
    );
    return plan.id;
  };

  return { form, previewSchedule, savePlan };
}
