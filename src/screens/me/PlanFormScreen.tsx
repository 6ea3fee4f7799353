import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { DailyMinutesField } from '@/components/plans/DailyMinutesField';
import { PlanNameField } from '@/components/plans/PlanNameField';
import { PlanTopicsField } from '@/components/plans/PlanTopicsField';
import { TestDateField } from '@/components/plans/TestDateField';
import { WorkloadPreview } from '@/components/plans/WorkloadPreview';
import { WorkloadWarning } from '@/components/plans/WorkloadWarning';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useErrorScroll } from '@/hooks/plans/useErrorScroll';
import { usePlanForm } from '@/hooks/plans/usePlanForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/routes';

const FIELDS = [
  { name: 'name', Field: PlanNameField },
  { name: 'testDate', Field: TestDateField },
  { name: 'topicIds', Field: PlanTopicsField },
  { name: 'dailyMinutes', Field: DailyMinutesField },
] as const;
const FIELD_NAMES = FIELDS.map(({ name }) => name);

export function PlanFormScreen({ route, navigation }: ScreenProps<'PlanForm'>) {
  const isEditing = route.params !== undefined;
  const { form, previewSchedule, savePlan } = usePlanForm(route.params?.planId);
  const [savedPlanId, setSavedPlanId] = useState<string | null>(null);
  const guard = useDiscardGuard(form.formState.isDirty && savedPlanId === null);
  const { scrollRef, formRef, setFieldView, scrollToFirstError } = useErrorScroll(FIELD_NAMES);

  // Navigating in an effect lets the guard switch off first.
  useEffect(() => {
    if (savedPlanId) navigation.popTo('PlanDetail', { planId: savedPlanId });
  }, [navigation, savedPlanId]);

  const submitForm = form.handleSubmit(
    (values) => setSavedPlanId(savePlan(values)),
    scrollToFirstError,
  );
  const footer = (
    <>
      {previewSchedule?.isOverBudget && (
        <WorkloadWarning tasksPerDay={previewSchedule.tasksPerDay} />
      )}
      <Button label="Save plan" disabled={savedPlanId !== null} onPress={() => submitForm()} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={isEditing ? 'Edit plan' : 'New plan'} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <View ref={formRef} className="gap-block">
        {FIELDS.map(({ name, Field }) => (
          <View key={name} ref={(view) => setFieldView(name, view)}>
            <Field control={form.control} />
          </View>
        ))}
      </View>
      <WorkloadPreview schedule={previewSchedule} isEditing={isEditing} />
      <ConfirmSheet
        isOpen={guard.isConfirming}
        title="Discard changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={guard.confirmDiscard}
        onClose={guard.cancelDiscard}
      />
    </Screen>
  );
}
