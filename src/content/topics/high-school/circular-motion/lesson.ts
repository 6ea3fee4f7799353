import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('circular-motion', [
  {
    title: 'Let go of the string',
    text: 'Whirl a ball on a string, then let go. It does not keep curving, and it does not shoot straight outward. It carries on in the direction it was already moving, along the tangent. Going straight is what the ball does when left alone. The circle existed only because the string kept pulling it inward.',
    tex: '\\hl{blue}{\\vec F} \\perp \\hl{teal}{\\vec v}',
    scene: 'release',
  },
  {
    title: 'Two ways to say how fast',
    text: 'Everyone on a carousel turns through the same angle each second. That rate is the angular velocity $\\omega$, in radians per second. One turn is $2\\pi$ radians, so $f$ turns a second make $\\omega = 2\\pi f$. Each radian carries you one radius along the circle, which is why the outside seats move fastest.',
    tex: '\\hl{teal}{v} = \\hl{yellow}{\\omega}\\,r',
    formulaId: 'tangential-speed',
    scene: 'carousel',
  },
  {
    title: 'Turning is accelerating',
    text: 'In a short time $\\Delta t$, the velocity keeps its size but swings around. Put the old and new arrows tail to tail, and the change $\\Delta v$ points toward the center. The velocity turns through the same angle as the radius, so the two triangles have the same shape. Match their sides and you have the centripetal acceleration.',
    tex: '\\frac{\\hl{yellow}{\\Delta v}}{v} = \\frac{\\hl{link}{v\\,\\Delta t}}{r} \\\\ a_c = \\frac{\\Delta v}{\\Delta t} = \\frac{v^2}{r}',
    formulaId: 'centripetal-acceleration',
    scene: 'triangles',
  },
  {
    title: 'Speed counts twice',
    text: 'An inward acceleration takes a net inward force, $ma_c$. Why is the speed squared? Go twice as fast and there is twice as much velocity to turn, and only half the time to turn it in. You need four times the force. A tighter circle needs more as well.',
    tex: '\\hl{blue}{F_c} = \\frac{m\\hl{teal}{v^2}}{r}',
    formulaId: 'centripetal-force',
    scene: 'double-speed',
  },
  {
    title: 'Will the tires hold?',
    text: 'A 1200 kg car takes a flat curve of radius 50 m at 15 m/s. The only thing that can push it inward is static friction, and the turn takes 5400 N. A dry road with $\\mu = 0.80$ can supply up to $\\mu mg$, or 9400 N. A wet one with $\\mu = 0.40$ manages only 4700 N, and the car slides wide.',
    tex: 'F_c = \\frac{1200 \\times 15^2}{50} = \\hl{blue}{5400\\ \\mathrm{N}}',
    formulaId: 'centripetal-force',
    scene: 'bend',
  },
  {
    title: 'Tilt the road instead',
    text: 'On a banked track, the normal force leans toward the center. Its upward part balances the weight: $N\\cos\\theta = mg$. Its inward part does the turning: $N\\sin\\theta = mv^2/r$. Divide one by the other and the mass cancels. At this one speed, any vehicle could take the curve on sheer ice.',
    tex: '\\tan\\hl{yellow}{\\theta} = \\frac{\\hl{blue}{mv^2/r}}{\\hl{coral}{mg}} = \\frac{v^2}{rg}',
    formulaId: 'banked-curve',
    scene: 'bank',
  },
  {
    title: 'A job, not an extra force',
    text: 'Never add a “centripetal force” arrow to a free-body diagram, or an outward one to balance it. Centripetal is the name of a job that real forces do. At the top of a loop there are just two, the weight and the push of the track. Together they make up $mv^2/r$.',
    tex: '\\hl{blue}{N} + \\hl{coral}{mg} = \\frac{mv^2}{r}',
    formulaId: 'loop-top-force',
    scene: 'loop',
  },
  {
    title: 'When the speed changes too',
    text: 'The acceleration points exactly at the center only if the speed is steady. Speed up in a curve and a second part, $a_t$, appears along the path. The formula $v^2/r$ still gives the inward part, but the total is larger. That is why accelerating or braking in a corner can start a skid.',
    tex: '\\hl{yellow}{a} = \\sqrt{\\hl{blue}{a_c^2} + \\hl{teal}{a_t^2}}',
    scene: 'speeding-up',
  },
]);
