import { RichText } from '@/components/math/RichText';
import { Notice } from '@/components/ui/Notice';
import type { Tip } from '@/domain/catalog/topic';

const TIP_NOTICES = {
  setup: { tone: 'info', icon: 'compass', title: 'Setting it up' },
  mistake: { tone: 'warning', icon: 'warning', title: 'Common mistake' },
  check: { tone: 'success', icon: 'checkmark-circle', title: 'Quick check' },
} as const;

export function TipList({ tips }: { tips: Tip[] }) {
  return tips.map((tip) => (
    <Notice key={tip.id} {...TIP_NOTICES[tip.kind]}>
      <RichText>{tip.text}</RichText>
    </Notice>
  ));
}
