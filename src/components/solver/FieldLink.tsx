import { RichText } from '@/components/math/RichText';
import { Touchable } from '@/components/ui/Touchable';

type FieldLinkProps = { text: string; label: string; onPress: () => void };

/** A link beside a field's name. Its negative margins keep the touch target from adding height. */
export function FieldLink({ text, ...props }: FieldLinkProps) {
  return (
    <Touchable
      className="-mb-1.5 -mt-3.5 min-h-touch min-w-touch max-w-[45%] items-end justify-center pt-2"
      {...props}
    >
      <RichText variant="caption" font="medium" color="link" className="text-right">
        {text}
      </RichText>
    </Touchable>
  );
}
