import { addPolyline, type Scene } from '../canvas/scene';

export function addGround(scene: Scene, y: number): void {
  'worklet';
  addPolyline(
    scene,
    [
      { x: 0, y },
      { x: scene.width, y },
    ],
    { color: 'outline', strokeWidth: 2 },
  );
  scene.occupiedBoxes.push({ left: 0, top: y - 1, right: scene.width, bottom: y + 1 });
}
