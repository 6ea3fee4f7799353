/** Gives the first part of a diagramId: `simpleCircuitsDiagrams` has the id `simple-circuits`. */
export function getDrawingFileId(moduleName: string): string {
  return moduleName
    .replace(/Diagrams$/, '')
    .replace(/[A-Z]/g, '-$&')
    .toLowerCase();
}
