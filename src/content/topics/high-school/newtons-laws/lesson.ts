import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('newtons-laws', [
  {
    title: 'Why do things stop?',
    text: 'Slide a puck over carpet and it stops almost at once. On wood it goes farther. Take away all the friction and it would never stop. So motion needs no force to keep it going. That is Newton’s first law: with no net force, an object keeps its velocity, whether that is zero or not.',
    tex: 'F_\\text{net} = 0 \\quad\\Rightarrow\\quad \\hl{teal}{v}\\ \\text{is constant}',
    scene: 'inertia',
  },
  {
    title: 'Force changes velocity',
    text: 'What a force does is accelerate things. Pull twice as hard and a block gains speed twice as quickly. Give it twice the mass and it gains speed half as quickly. That is the second law, usually written $F = ma$. One newton is the force that gives 1 kg an acceleration of 1 m/s².',
    tex: '\\hl{yellow}{a} = \\frac{\\hl{blue}{F}}{m}',
    formulaId: 'newtons-second-law',
    scene: 'second-law',
  },
  {
    title: 'Only the leftover counts',
    text: 'Real objects feel several forces at once. Pick one object and draw every force that acts on it. This is a free-body diagram. On the crate, the floor’s push $N$ cancels the weight, and friction $f$ cancels part of your pull $F$. What remains is the net force, and that is what equals $ma$.',
    tex: '\\hl{blue}{F} - \\hl{teal}{f} = m\\hl{yellow}{a}',
    formulaId: 'acceleration-against-resistance',
    scene: 'free-body',
  },
  {
    title: 'Forces come in pairs',
    text: 'You cannot push something without being pushed. When an adult pushes off from a child on ice, the child pushes back exactly as hard, even without trying. That is the third law. Equal forces need not have equal effects: with half the mass, the child gets twice the acceleration.',
    tex: '\\hl{blue}{F_\\text{on adult}} = -\\hl{coral}{F_\\text{on child}}',
    scene: 'skaters',
  },
  {
    title: 'A scale in an elevator',
    text: 'A 60 kg rider weighs 589 N. As the elevator starts upward at 2.0 m/s², the scale under her has to balance that weight and supply another 120 N to accelerate her. She feels heavy. At a steady speed the reading returns to 589 N, however fast the elevator goes.',
    tex: '\\hl{blue}{N} - \\hl{coral}{mg} = ma \\\\ N = 60\\,(9.81 + 2.0) = 709\\ \\mathrm{N}',
    formulaId: 'apparent-weight',
    scene: 'elevator',
  },
  {
    title: 'Two objects, two equations',
    text: 'Hang two masses from a light pulley and they share one tension $T$ and one size of acceleration. Apply the second law to each. The heavy one sinks, so $m_1g - T = m_1a$. The light one rises, so $T - m_2g = m_2a$. Add the equations and $T$ drops out: the difference in weight has to accelerate both masses.',
    tex: '\\hl{yellow}{a} = \\frac{\\hl{coral}{m_1g - m_2g}}{m_1 + m_2}',
    formulaId: 'atwood-acceleration',
    scene: 'pulley',
  },
  {
    title: 'A pair never cancels',
    text: 'If a crate pushes back as hard as you push it, how can it ever move? The trap is to add those two forces. One acts on the crate and the other on you, so they belong on different diagrams. The crate speeds up whenever your push beats the friction on the crate.',
    tex: '\\hl{blue}{F} > \\hl{teal}{f} \\quad\\Rightarrow\\quad a > 0',
    formulaId: 'acceleration-against-resistance',
    scene: 'pairs',
  },
  {
    title: 'Watch from steady ground',
    text: 'When a bus brakes, passengers see a ball slide forward over the slick floor with nothing pushing it. From the sidewalk there is no mystery: the ball kept its velocity while the bus slowed. Newton’s laws hold only for observers who are not accelerating. They also give way near the speed of light, and inside atoms.',
    tex: '\\hl{teal}{a_\\text{ball} = 0} \\qquad \\hl{link}{a_\\text{bus} < 0}',
    scene: 'bus',
  },
]);
