import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'circular-motion',
  misconceptions: {
    'diameter-as-radius': {
      title: 'Using the diameter as the radius',
      hint: 'In these formulas $r$ runs from the center to the moving object. Is that the length you were given?',
    },
    'turns-as-radians': {
      title: 'Counting turns instead of radians',
      hint: 'Angular velocity has to be in radians per second. How many radians are there in one turn?',
    },
    'unconverted-rate': {
      title: 'Leaving a rate in rpm or km/h',
      hint: 'The formula works in meters, seconds and radians. Convert before you square.',
    },
    'speed-not-squared': {
      title: 'Forgetting that the speed is squared',
      hint: 'Going faster means more velocity to turn and less time to turn it in. What power of the speed does that give?',
    },
    'missing-gravity': {
      title: 'Leaving gravity out of the grip',
      hint: 'The most that friction can supply is $\\mu$ times the normal force. Is the normal force a mass or a weight?',
    },
    'inverted-tangent': {
      title: 'Measuring the bank from the vertical',
      hint: 'A very slow vehicle needs almost no banking. Does your angle shrink to zero when the speed does?',
    },
    'support-as-net-force': {
      title: 'Taking one force for the net inward force',
      hint: '$mv^2/r$ is the sum of all the forces toward the center. Which other force acts along that line?',
    },
    'weight-direction': {
      title: 'Giving the weight the wrong sign',
      hint: 'Find the center of the circle first. At this point, does the weight pull toward it or away from it?',
    },
    'steady-speed-no-acceleration': {
      title: 'Thinking steady speed means balance',
      hint: 'Velocity has a direction, and here the direction is changing. Can the forces cancel while that happens?',
    },
    'outward-force': {
      title: 'Imagining an outward force',
      hint: 'Try to name the object that pushes outward. With no push at all, what path does a moving thing follow?',
    },
    'curve-persists': {
      title: 'Thinking a curved path continues itself',
      hint: 'An object has no memory of its earlier path. What would bend it, once the inward force is gone?',
    },
    'force-along-motion': {
      title: 'Pointing the net force along the motion',
      hint: 'A net force along the path would change the speed. What is changing here instead?',
    },
    'same-turn-same-speed': {
      title: 'Confusing speed with angular velocity',
      hint: 'Both sweep the same angle in the same time. Do they cover the same distance?',
    },
    'radius-at-fixed-speed': {
      title: 'Holding the speed fixed as the radius grows',
      hint: '$v^2/r$ falls with the radius only if $v$ stays the same. Which quantity do two riders on one platform share?',
    },
    'ignored-radius': {
      title: 'Squaring the speed but ignoring the radius',
      hint: 'The speed is larger, but so is the circle. Put both changes into $v^2/r$.',
    },
    'missing-square-root': {
      title: 'Forgetting the square root',
      hint: 'The force equation gives the square of the speed. Check the units of your result.',
    },
  },
  templates: [
    {
      id: 'turbine-blade-tip',
      prompt:
        'The rotor of a wind turbine is {d} in diameter and takes {T} to turn once. How fast do the blade tips move?',
      parameters: { d: '80 to 110 step 5 m', T: '4.0 to 6.0 step 0.5 s' },
      steps: [
        {
          text: 'The rotor sweeps $2\\pi$ radians in each period.',
          result: 'omega',
          expression: '2*pi/T',
          kind: 'angularSpeed',
        },
        {
          text: 'A tip is half of the diameter from the axis.',
          formulaId: 'tangential-speed',
          unknown: 'v',
          inputs: { r: 'd/2' },
        },
      ],
      hintRules: { 'diameter-as-radius': '2*v', 'turns-as-radians': 'v/(2*pi)' },
    },
    {
      id: 'spin-cycle',
      prompt:
        'The drum of a washing machine has a radius of {r} and spins at {omega}. What is the acceleration of a sock pressed against its wall?',
      parameters: { r: '22 to 28 step 1 cm', omega: '600 to 1400 step 200 rpm' },
      steps: [
        {
          text: 'The sock circles with the drum, at an angular velocity measured in radians per second.',
          formulaId: 'centripetal-acceleration-angular',
          unknown: 'a_c',
        },
      ],
      hintRules: {
        'turns-as-radians': 'a_c/(4*pi^2)',
        'unconverted-rate': '(30*omega/pi)^2*r',
        'speed-not-squared': 'omega*r',
      },
    },
    {
      id: 'speed-skater',
      prompt:
        'A {m} speed skater rounds a turn of radius {r} at a steady {v}. How large is the horizontal force from the ice on her skates?',
      parameters: { m: '56 to 74 step 2 kg', r: '25 to 30 step 1 m', v: '10 to 14 step 1 m/s' },
      steps: [
        {
          text: 'The sideways push of the ice supplies the whole inward force.',
          formulaId: 'centripetal-force',
          unknown: 'F_c',
        },
      ],
      hintRules: { 'speed-not-squared': 'm*v/r' },
    },
    {
      id: 'railway-curve',
      prompt:
        'A new rail line will carry trains at {v}. For comfort, their centripetal acceleration must not exceed {a_c}. What is the smallest radius that a curve may have?',
      parameters: { v: '160 to 300 step 20 km/h', a_c: '1.0 to 1.5 step 0.1 m/s^2' },
      steps: [
        {
          text: 'The tightest allowed curve is the one that just reaches the limit.',
          formulaId: 'centripetal-acceleration',
          unknown: 'r',
        },
      ],
      answerUnit: 'km',
      hintRules: { 'unconverted-rate': '3.6^2*r', 'speed-not-squared': 'v/a_c' },
    },
    {
      id: 'roundabout-limit',
      prompt:
        'A car follows a circle {d} in diameter around a flat, {surface} roundabout. The coefficient of static friction is {mu}. How fast can it go without sliding?',
      parameters: { d: '28 to 60 step 4 m' },
      variants: [
        { surface: 'dry', mu: '0.70 to 0.90 step 0.05' },
        { surface: 'wet', mu: '0.40 to 0.55 step 0.05' },
        { surface: 'snowy', mu: '0.20 to 0.30 step 0.05' },
      ],
      steps: [
        {
          text: 'At the limit, the greatest friction $\\mu mg$ just equals $mv^2/r$.',
          formulaId: 'flat-curve-speed',
          unknown: 'v',
          inputs: { r: 'd/2' },
        },
      ],
      hintRules: {
        'diameter-as-radius': 'sqrt(2)*v',
        'missing-gravity': 'sqrt(mu*d/2)',
        'missing-square-root': 'v^2',
      },
    },
    {
      id: 'velodrome-bank',
      prompt:
        'A bend in a cycling track has a radius of {r}. At what angle to the horizontal should it be banked so that a rider at {v} needs no sideways friction?',
      parameters: { r: '22 to 30 step 2 m', v: '11 to 14 step 1 m/s' },
      steps: [
        {
          text: 'The tilted normal force both holds the rider up and turns her.',
          formulaId: 'banked-curve',
          unknown: 'theta',
        },
      ],
      hintRules: { 'inverted-tangent': 'pi/2 - theta', 'speed-not-squared': 'atan(v/(r*g))' },
    },
    {
      id: 'top-of-loop',
      prompt:
        'A {m} rider passes upside down through the top of a roller coaster loop at {v}. Her path there has a radius of {r}. How hard does the seat push on her?',
      parameters: { m: '48 to 76 step 4 kg', v: '11 to 14 step 1 m/s', r: '6.0 to 8.0 step 0.5 m' },
      steps: [
        {
          text: 'Her weight supplies part of the inward force, and the seat supplies the rest.',
          formulaId: 'loop-top-force',
          unknown: 'N',
        },
      ],
      hintRules: { 'support-as-net-force': 'm*v^2/r', 'weight-direction': 'm*(v^2/r + g)' },
    },
    {
      id: 'bottom-of-swing',
      prompt:
        'A {m} child on a swing passes the lowest point at {v}, on an arc of radius {r}. How hard does the seat push up on him there?',
      parameters: {
        m: '22 to 38 step 2 kg',
        v: '2.6 to 4.0 step 0.2 m/s',
        r: '2.2 to 3.0 step 0.2 m',
      },
      steps: [
        {
          text: 'The center of the arc is above him, so the net force points up.',
          formulaId: 'centripetal-force',
          unknown: 'F_c',
        },
        { text: 'His weight pulls the other way.', formulaId: 'weight', unknown: 'W' },
        {
          text: 'The seat has to balance the weight and supply the net force as well.',
          result: 'N',
          expression: 'W + F_c',
          kind: 'forceMagnitude',
        },
      ],
      hintRules: {
        'support-as-net-force': 'F_c',
        'steady-speed-no-acceleration': 'W',
        'weight-direction': 'W - F_c',
      },
    },
    {
      id: 'marble-leaves-hoop',
      prompt:
        'A marble rolls around the inside of a hoop that lies flat on a table. You lift the hoop away. What path does the marble take?',
      answer: 'A straight line along the tangent',
      wrongChoices: {
        'outward-force': 'A straight line along the radius',
        'curve-persists': 'A curve that slowly straightens out',
      },
      explanation:
        'The inward push of the hoop was the only thing bending the path. Without it, the marble keeps the velocity that it had, which points along the tangent.',
    },
    {
      id: 'toy-train',
      prompt:
        'A toy train runs around a level, circular track at a steady speed. Which way does the net force on its engine point?',
      answer: 'Toward the center',
      wrongChoices: {
        'outward-force': 'Away from the center',
        'force-along-motion': 'Forward along the track',
        'steady-speed-no-acceleration': 'Nowhere, as it is zero',
      },
      explanation:
        'The speed is steady, so no net force acts along the track. The direction keeps turning inward, and that takes a net force toward the center, which the rails supply.',
    },
    {
      id: 'carousel-seats',
      prompt:
        'On a steadily turning carousel, Mia sits twice as far from the center as Leo. How does her acceleration compare with his?',
      answer: 'It is twice as large',
      wrongChoices: {
        'radius-at-fixed-speed': 'It is half as large',
        'same-turn-same-speed': 'It is just as large',
        'ignored-radius': 'It is four times as large',
      },
      explanation:
        'They share one angular velocity, so $a_c = \\omega^2 r$ doubles with the radius. The other formula agrees: $v^2$ is four times as large, and it is divided by twice the radius.',
    },
    {
      id: 'humpback-bridge',
      prompt:
        'A car drives over the top of a rounded hill at a steady speed. At the top, how does the normal force from the road compare with the car’s weight?',
      answer: 'It is less than the weight',
      wrongChoices: {
        'steady-speed-no-acceleration': 'It is equal to the weight',
        'weight-direction': 'It is greater than the weight',
      },
      explanation:
        'The center of the curve is below the car, so the net force must point down: $mg - N = mv^2/r$. The smaller push from below is why you feel light on a crest.',
    },
  ],
};
