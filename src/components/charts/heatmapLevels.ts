/** In ascending order of `maxCount`. `fill` and `textColor` are color tokens. */
export const HEATMAP_LEVELS = [
  { maxCount: 0, label: '0', fill: 'panel', fillOpacity: 1, textColor: 'muted' },
  { maxCount: 4, label: '1–4', fill: 'link', fillOpacity: 0.3, textColor: 'foreground' },
  { maxCount: 9, label: '5–9', fill: 'link', fillOpacity: 0.6, textColor: 'foreground' },
  { maxCount: Infinity, label: '10+', fill: 'link', fillOpacity: 1, textColor: 'canvas' },
] as const;

export function getHeatmapLevel(count: number) {
  return HEATMAP_LEVELS.find(({ maxCount }) => count <= maxCount) ?? HEATMAP_LEVELS[0];
}
