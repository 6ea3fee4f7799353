import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('earth-space', [
  {
    title: 'You are moving right now',
    text: 'The Sun seems to cross the sky, but it is you who moves. Look down from above the North Pole: Earth spins, carrying you into the sunlight each morning and out of it each evening. One full turn takes a day, so you move through one 15° slice every hour.',
    tex: '\\hl{teal}{\\text{turning rate}} = \\frac{360^\\circ}{24\\ \\mathrm{h}}',
    formulaId: 'average-angular-velocity',
    scene: 'spin',
  },
  {
    title: 'An orbit is a lap',
    text: 'Gravity keeps the Moon circling Earth. How fast does it go? Speed is still distance divided by time. The distance around a circle of radius $r$ is $2\\pi r$, a little over six times the radius. The time for one lap is called the period, $T$. For the Moon it is 27.3 days.',
    tex: 'v = \\frac{\\hl{link}{2\\pi r}}{\\hl{yellow}{T}}',
    formulaId: 'circular-speed',
    scene: 'orbit',
  },
  {
    title: 'How fast is Earth going?',
    text: 'Earth circles the Sun at a radius of 150 million km. Multiply by $2\\pi$, and one lap is 942 million km. The period is a year, which is 31.6 million seconds. So you travel about 30 km every second. You cannot feel it, because everything around you moves along with you.',
    tex: 'v = \\frac{2\\pi \\times \\hl{coral}{150\\ \\text{million km}}}{\\hl{yellow}{31.6\\ \\text{million s}}} \\\\ \\approx \\hl{teal}{30\\ \\mathrm{km/s}}',
    formulaId: 'circular-speed',
    scene: 'example',
  },
  {
    title: 'Height is not radius',
    text: 'The space station flies 400 km above the ground, and it is tempting to use that as $r$. But the center of its circle is the center of Earth, another 6400 km down. Forget that part, and your answer for its speed is 17 times too small.',
    tex: '\\hl{coral}{r} = \\hl{blue}{6400\\ \\mathrm{km}} + \\hl{yellow}{400\\ \\mathrm{km}}',
    formulaId: 'circular-speed',
    scene: 'mistake',
  },
  {
    title: 'Even light takes time',
    text: 'Nothing is faster than light. Its speed $c$ is 300 000 km/s, enough to circle Earth seven times in a second. Yet the distance $d$ to the Sun is so great that its light needs 500 seconds to get here. The sunshine on your face set out more than eight minutes ago.',
    tex: 't = \\frac{d}{c} = \\frac{\\hl{coral}{150\\,000\\,000\\ \\mathrm{km}}}{\\hl{yellow}{300\\,000\\ \\mathrm{km/s}}} \\\\ = \\hl{link}{500\\ \\mathrm{s}}',
    formulaId: 'light-travel-time',
    scene: 'light-delay',
  },
  {
    title: 'How the Moon can hide the Sun',
    text: 'How big something looks is an angle, $\\theta$. It depends on the width $D$ of the object divided by its distance $d$. The Sun is about 400 times as wide as the Moon, and also about 400 times as far away. They look the same size, so in an eclipse the Moon just covers the Sun.',
    tex: '\\hl{teal}{\\theta} = \\frac{D}{d} = \\frac{\\hl{yellow}{400}\\,D}{\\hl{yellow}{400}\\,d}',
    formulaId: 'angular-size',
    scene: 'eclipse',
  },
  {
    title: 'Seasons come from a tilt',
    text: 'Our orbit looks oval from the side, but it is nearly a circle, so summer does not come from being closer to the Sun. It comes from the tilt of Earth’s axis, which points the same way all year. When your half of the planet leans toward the Sun, the days are longer and the sunlight strikes the ground more directly.',
    tex: '\\text{tilt of the axis} \\approx \\hl{coral}{23^\\circ}',
    scene: 'seasons',
  },
  {
    title: 'Not every orbit is a circle',
    text: 'Our speed formula works well for Earth and the Moon, whose paths are almost round. A comet follows a long oval instead. The dots mark equal steps of time: it whips around the Sun, then crawls along the far end. With no single radius and no single speed, it needs more than $2\\pi r/T$.',
    tex: '\\hl{teal}{v_\\text{near}} > \\hl{link}{v_\\text{far}}',
    scene: 'limits',
  },
]);
