import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ExamPlan } from '@/domain/records/examPlan';
import { useDeletePlan } from '@/hooks/plans/useDeletePlan';
import { useUnreadTasksGuard } from '@/hooks/plans/useUnreadTasksGuard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DeletePlanButton({ plan }: { plan: ExamPlan }) {
  const navigation = useAppNavigation();
  const deletePlan = useDeletePlan();
  const [isConfirming, setIsConfirming] = useState(false);
  const runIfTasksLoaded = useUnreadTasksGuard();

  const deleteAndReturn = () => {
    setIsConfirming(false);
    navigation.goBack();
    deletePlan(plan.id);
  };

  return (
    <>
      <Button
        label="Delete plan"
        icon="trash-outline"
        variant="secondary"
        onPress={() => runIfTasksLoaded(() => setIsConfirming(true))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this plan?"
        message={`“${plan.name}” and its schedule will be removed. Your finished lessons and answers stay.`}
        confirmLabel="Delete"
        onConfirm={deleteAndReturn}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
