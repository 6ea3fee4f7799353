import { Arrowhead, Label, movePoint, type Point } from '@/components/diagrams/kit';

type CurrentMarkerProps = { at: Point; angle?: number; label?: string };

/** An arrowhead on a wire, along the conventional current. The label is on the current's left. */
export function CurrentMarker({ at, angle = 0, label = '$I$' }: CurrentMarkerProps) {
  return (
    <>
      <Arrowhead at={movePoint(at, 6, angle)} angle={angle} color="teal" size={12} />
      <Label at={at} side={angle + 90} gap={11} text={label} color="teal" />
    </>
  );
}
