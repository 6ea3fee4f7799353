import { defineLesson } from '@/domain/catalog/lesson';

export const lesson = defineLesson('induction-transformers', [
  {
    title: 'Voltage without a battery',
    text: 'A shake flashlight has a magnet that slides through a coil. Connect such a coil to a meter and watch. Bring the magnet closer and the needle swings one way. Pull it back and the needle swings the other way. The moving magnet makes a voltage in the coil, called an induced emf. Whenever the magnet is still, even very close, the meter reads zero.',
    tex: '\\hl{teal}{\\text{change}} \\;\\Rightarrow\\; \\hl{yellow}{\\text{induced emf}}',
    scene: 'magnet',
  },
  {
    title: 'Count the lines through the loop',
    text: 'What changes is the magnetic flux $\\Phi$: picture it as the number of field lines threading the loop. A stronger field $B$ or a larger area $A$ catches more. Tilting the loop catches fewer. The angle $\\theta$ is measured from the normal, the line sticking straight out of the loop. Flux is in webers (Wb).',
    tex: '\\hl{link}{\\Phi} = B\\,\\hl{yellow}{A}\\cos\\hl{teal}{\\theta}',
    formulaId: 'magnetic-flux',
    scene: 'flux',
  },
  {
    title: 'The faster the change',
    text: 'Faraday’s law says that each turn of a coil gets an emf equal to the rate at which its flux changes. With $N$ turns, those emfs add. A generator spins a coil so that its flux rises and falls. The emf peaks where the flux graph is steepest, and is zero where the flux is greatest.',
    tex: '\\hl{yellow}{\\mathcal{E}} = -N\\,\\frac{\\hl{link}{\\Delta\\Phi}}{\\Delta t}',
    formulaId: 'faradays-law',
    scene: 'generator',
  },
  {
    title: 'The current pushes back',
    text: 'The minus sign is Lenz’s law: an induced current opposes the change that causes it. Slide a rod of length $L$ along rails at speed $v$, and the loop gains an area $Lv$ each second. A current flows, and the field drags the rod backward. Your work against that drag is what lights the bulb.',
    tex: '\\mathcal{E} = \\hl{link}{B}\\,L\\,\\hl{teal}{v}',
    formulaId: 'motional-emf',
    scene: 'rails',
  },
  {
    title: 'Two coils, one flux',
    text: 'Nothing has to move. Alternating current in a primary coil makes a flux that keeps changing, and an iron core leads it through a secondary coil. Every turn on either side feels the same change, so every turn has the same voltage. A coil with half the turns has half the volts.',
    tex: '\\frac{\\hl{yellow}{V_s}}{\\hl{coral}{V_p}} = \\frac{\\hl{yellow}{N_s}}{\\hl{coral}{N_p}}',
    formulaId: 'transformer-voltage',
    scene: 'transformer',
  },
  {
    title: 'Trading volts for amps',
    text: 'A transformer for garden lights has 500 primary turns on 120 V and 100 secondary turns. A fifth of the turns gives 24 V. If the lights draw 2.0 A, they use 48 W. The primary must take in the same 48 W, which at 120 V needs only 0.40 A.',
    tex: '\\hl{coral}{120\\ \\mathrm{V} \\times 0.40\\ \\mathrm{A}} \\\\ = \\hl{yellow}{24\\ \\mathrm{V} \\times 2.0\\ \\mathrm{A}}',
    formulaId: 'transformer-power',
    scene: 'example',
  },
  {
    title: 'A big flux is not enough',
    text: 'Could a transformer step up a battery’s voltage? The turns ratio seems to promise it. But a steady current makes a steady flux, and a steady flux induces nothing, however large it is. The secondary gives one pulse as the current starts, an opposite pulse as it stops, and nothing in between.',
    tex: '\\hl{link}{\\Delta\\Phi = 0} \\;\\Rightarrow\\; \\hl{yellow}{\\mathcal{E} = 0}',
    formulaId: 'faradays-law',
    scene: 'mistake',
  },
  {
    title: 'Why transformers get warm',
    text: 'The iron core is a conductor too, so the changing flux drives swirling eddy currents in it. Building the core from thin, insulated sheets keeps those swirls small. The windings also have resistance, and some flux leaks. Large transformers still pass on about 99% of the power, but small ones lose much more.',
    tex: 'V_pI_p = V_sI_s + \\hl{coral}{P_\\text{heat}}',
    formulaId: 'transformer-power',
    scene: 'eddy-currents',
  },
]);
