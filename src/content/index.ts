// The entry point for tools and tests. App code imports each catalog by its own path.
export { equationSets } from './equationSetCatalog';
export { formulas } from './formulaCatalog';
export { lessons } from './lessonCatalog';
export { questionTemplates } from './questionCatalog';
export { topics } from './topicCatalog';
