import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('harmonic-motion-physical-pendulums', [
  {
    title: 'The stick beats the string',
    text: 'Hang a meter stick by one end, next to a ball on a meter of string, and let them go together. They are equally long, yet the stick is back first. The familiar pendulum formula puts all the mass at one point. A stick, a swinging leg or a hanging sign has mass all along it, and needs a more general formula.',
    tex: '\\hl{link}{T_\\text{stick}} < \\hl{teal}{2\\pi\\sqrt{L/g}}',
    scene: 'race',
  },
  {
    title: 'Gravity supplies a torque',
    text: 'Treat the stick as a rigid body with moment of inertia $I$ about the pivot. Its weight acts at the center of mass, a distance $d$ away, with a lever arm $d\\sin\\theta$. The pivot’s own force has no arm at all. The minus sign says that the torque always turns the stick back toward the vertical.',
    tex: 'I\\frac{d^2\\theta}{dt^2} = -\\hl{coral}{mg}\\,\\hl{teal}{d\\sin\\theta}',
    scene: 'torque',
  },
  {
    title: 'Small swings act like a spring',
    text: 'For small angles in radians, $\\sin\\theta \\approx \\theta$. The acceleration is then proportional to the displacement and opposite to it, which is the mark of simple harmonic motion. Call the constant $\\omega^2$; this $\\omega$ is not the stick’s angular velocity. A mass on a spring obeys the same equation, with $\\omega^2 = k/m$. Nearly every stable system does, because nearly every restoring force looks straight from close up.',
    tex: '\\frac{d^2\\theta}{dt^2} = -\\frac{mgd}{I}\\,\\hl{yellow}{\\theta} = -\\omega^2\\theta',
    formulaId: 'harmonic-acceleration',
    scene: 'small-angle',
  },
  {
    title: 'Read off the period',
    text: 'Which function comes back as its own negative after two derivatives? A cosine: each derivative of $\\cos\\omega t$ brings out a factor $\\omega$. The amplitude $\\theta_0$ and the phase $\\phi$ depend on how you start the swing, but $\\omega$ does not. The motion repeats whenever $\\omega t$ grows by $2\\pi$. More inertia lengthens the period, and more restoring torque shortens it.',
    tex: '\\hl{yellow}{\\theta} = \\theta_0\\cos(\\omega t + \\phi) \\\\ \\hl{teal}{T} = \\frac{2\\pi}{\\omega} = 2\\pi\\sqrt{\\frac{I}{mgd}}',
    formulaId: 'physical-pendulum-period',
    scene: 'cosine',
  },
  {
    title: 'Inertia about the pivot',
    text: 'A swinging body does two things at once. Its center travels on an arc of radius $d$, like a point mass with inertia $md^2$. The body also turns about that center, through the same angle, which adds $I_\\text{cm}$. This is the parallel-axis theorem. A uniform stick has $I_\\text{cm} = mL^2/12$, so with $d = L/2$ the total is $mL^2/3$.',
    tex: 'I = \\hl{yellow}{I_\\text{cm}} + \\hl{teal}{md^2}',
    formulaId: 'parallel-axis-theorem',
    scene: 'parallel-axis',
  },
  {
    title: 'Timing the meter stick',
    text: 'Put in $I = mL^2/3$ and $d = L/2$. The mass cancels, and what remains is the period of a simple pendulum two thirds as long. For $L$ = 1.00 m that is 1.64 s, against 2.01 s for the full meter of string. Shorten the string to 0.67 m, and the two keep in step.',
    tex: 'T = 2\\pi\\sqrt{\\frac{\\hl{teal}{2L/3}}{g}} = \\hl{link}{1.64\\ \\mathrm{s}}',
    formulaId: 'physical-pendulum-period',
    scene: 'example',
  },
  {
    title: 'The mass is not all at the center',
    text: 'Weight acts at the center of mass, so it is tempting to use a simple pendulum of length $d$. That drops $I_\\text{cm}$ and gives 1.42 s for our stick. Move the pivot toward the center, and it gets worse. The shortcut predicts ever faster swings, but a real stick keeps its inertia while the torque vanishes, so in the end its period grows without limit.',
    tex: 'T = 2\\pi\\sqrt{\\hl{coral}{\\frac{d}{g}} + \\hl{link}{\\frac{I_\\text{cm}}{mgd}}}',
    formulaId: 'physical-pendulum-period',
    scene: 'mistake',
  },
  {
    title: 'Wide swings run late',
    text: 'At large angles $\\sin\\theta$ falls short of $\\theta$, so the real torque is weaker than the harmonic model assumes, and the period grows with the amplitude. It exceeds the small-swing period $T_0$ by 0.2% at 10°, 4% at 45° and 18% at 90°. That is why a precision clock keeps its pendulum’s swing to a few degrees.',
    tex: '\\hl{link}{T} = \\hl{yellow}{T_0}\\left(1 + \\frac{\\theta_0^2}{16} + \\cdots\\right)',
    scene: 'limits',
  },
]);
