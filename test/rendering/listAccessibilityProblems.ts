import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type HostElement = typeof screen.root;

const getRole = ({ props }: HostElement) => props.role ?? props.accessibilityRole;
const getLabel = ({ props }: HostElement) => props['aria-label'] ?? props.accessibilityLabel;
// Android's host components can carry a suffix, as in RNSVGSvgViewAndroid.
const hasType = (element: HostElement, type: string) => String(element.type).startsWith(type);
const isHost = (element: HostElement) => typeof element.type === 'string';
const isControl = ({ props }: HostElement) =>
  Boolean(props.onClick ?? props.onPress ?? props.onAccessibilityAction);

function listHostAncestors({ parent }: HostElement): HostElement[] {
  const ancestors = [];
  for (let element = parent; element; element = element.parent) ancestors.push(element);
  return ancestors.filter(isHost);
}

function findProblem(element: HostElement): string | undefined {
  const label = getLabel(element);
  if (isControl(element)) {
    if (!label) return 'A control has no label';
    if (!getRole(element)) return `Control "${label}" has no role`;
    // A screen reader treats an accessible element as one item and cannot reach inside it.
    const isUnreachable = listHostAncestors(element).some(({ props }) => props.accessible);
    if (isUnreachable) return `Control "${label}" is inside an accessible element`;
  }
  // A phone neither draws nor speaks such a string, although Jest and a browser accept it.
  if (
    !hasType(element, 'Text') &&
    element.children.some((child: unknown) => typeof child === 'string')
  ) {
    return 'A string is outside <Text>';
  }
  if (hasType(element, 'TextInput') && !label) return 'A text field has no label';
  if (getRole(element) === 'img' && !label) return 'An image has no summary';
  if (hasType(element, 'RNSVGSvgView') && !label && !listHostAncestors(element).some(getLabel)) {
    return 'A drawing has no summary';
  }
  return undefined;
}

/** Audits the rendered elements that a screen reader can see. */
export function listAccessibilityProblems(): string[] {
  return screen.UNSAFE_root.findAll(isHost).flatMap((element: HostElement) => {
    const problem = findProblem(element);
    return problem && !isHiddenFromAccessibility(element) ? problem : [];
  });
}
