export type LessonStep = {
  title: string;
  /** Inline math is TeX between dollar signs. */
  text: string;
  /** Display TeX. `\hl{color}{term}` gives a term the color of its part of the diagram. */
  tex: string;
  formulaId?: string;
  /** `<drawing file id>/<scene name>`. */
  diagramId: string;
};

export type Lesson = { id: string; topicId: string; steps: LessonStep[] };

type StepDefinition = Omit<LessonStep, 'diagramId'> & {
  /** The name of a scene in the topic's drawing file. */
  scene: string;
};

/** Derives the lesson id, which equals `topicId`, and each step's `diagramId`. */
export function defineLesson(topicId: string, steps: StepDefinition[]): Lesson {
  return {
    id: topicId,
    topicId,
    steps: steps.map(({ scene, ...step }) => ({ ...step, diagramId: `${topicId}/${scene}` })),
  };
}
