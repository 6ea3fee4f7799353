import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('constant-acceleration', [
  {
    title: 'The light turns green',
    text: 'A car pulls away and you take a picture every second. Its velocity reads 0, 3, 6, then 9 m/s: the same gain each time. That is a constant acceleration of 3 m/s². Its position is harder to guess, because every second covers more road than the one before.',
    tex: 'a = \\frac{\\hl{teal}{3\\ \\mathrm{m/s}}}{1\\ \\mathrm{s}} = 3\\ \\mathrm{m/s^2}',
    formulaId: 'average-acceleration',
    scene: 'snapshots',
  },
  {
    title: 'Velocity climbs in a straight line',
    text: 'Suppose the car is already moving with velocity $u$ when you start the clock. Each second adds $a$, so $t$ seconds add $at$ and bring it to the final velocity $v$. On a graph, equal steps make a straight line, and its slope is the acceleration. Braking would tilt the line downward.',
    tex: '\\hl{teal}{v} = u + \\hl{yellow}{at}',
    formulaId: 'average-acceleration',
    scene: 'slope',
  },
  {
    title: 'The area tells you how far',
    text: 'At a steady velocity $u$, the car would cover $ut$: the area of the rectangle. Speeding up adds the triangle on top, which is $t$ wide and $at$ tall. Together they give the displacement $s$. The half is there because a triangle is half of a rectangle.',
    tex: 's = \\hl{blue}{ut} + \\hl{yellow}{\\tfrac12 at^2}',
    formulaId: 'displacement-constant-acceleration',
    scene: 'area',
  },
  {
    title: 'When nobody timed it',
    text: 'Swing the top corner into the gap and the same area becomes one rectangle, as tall as the average of $u$ and $v$. Its width is the time, which equals $(v - u)/a$. Multiply the two and $t$ is gone, leaving a direct link between velocity and displacement.',
    tex: 's = \\hl{link}{\\frac{u + v}{2}} \\cdot \\frac{v - u}{a} \\\\ v^2 = u^2 + 2as',
    formulaId: 'velocity-displacement',
    scene: 'average',
  },
  {
    title: 'How much road to stop?',
    text: 'A car at 24 m/s brakes, losing 6.0 m/s every second. List what you know: $u$ = 24 m/s, $v$ = 0 and $a$ = −6.0 m/s². You neither know nor want the time, so use the equation without it. The car needs 48 m. From half the speed it needs just a quarter of that.',
    tex: 's = \\frac{v^2 - u^2}{2a} = \\frac{0 - 24^2}{2(-6.0)} \\\\ = \\hl{link}{48\\ \\mathrm{m}}',
    formulaId: 'velocity-displacement',
    scene: 'braking',
  },
  {
    title: 'Stopped, but still accelerating',
    text: 'Toss a ball straight up. At the top its velocity is zero, so many people say its acceleration is zero too. If that were true, the ball would hang there forever. Watch the graph: the velocity passes through zero while the slope never changes. With up as positive, $a = -g$ for the whole flight.',
    tex: '\\hl{teal}{v = 0} \\qquad \\hl{yellow}{a = -9.81\\ \\mathrm{m/s^2}}',
    formulaId: 'vertical-throw-velocity',
    scene: 'toss',
  },
  {
    title: 'Only while the line is straight',
    text: 'Every equation here came from a straight velocity graph. A skydiver follows one for about two seconds. Then air resistance builds, the acceleration fades, and the speed levels off near 55 m/s. When acceleration changes, split the motion into stretches where it is nearly steady. The area under the graph still gives the displacement.',
    tex: '\\hl{teal}{v_\\text{real}} < \\hl{yellow}{gt}',
    scene: 'limits',
  },
]);
