import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'speed-distance-time',
  title: 'Speed, distance and time',
  stage: 'middle-school',
  branch: 'mechanics',
  icon: 'speedometer-outline',
  summary:
    'Speed tells you how much distance is covered in each second or hour. Know any two of speed, distance and time and you can find the third.',
  keywords: [
    'speed',
    'velocity',
    'distance',
    'time',
    'average speed',
    'displacement',
    'motion',
    'journey',
    'trip',
    'mph',
    'km/h',
    'how fast',
    'how far',
    'catch up',
    'lap',
    'relative velocity',
  ],
  formulaIds: [
    'average-speed',
    'average-velocity',
    'displacement',
    'two-leg-average-speed',
    'round-trip-average-speed',
    'relative-velocity',
    'catch-up-time',
    'circle-circumference',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Make the units agree before you divide. With a speed in km/h, 30 minutes has to go in as 0.5 hours.',
    },
    {
      kind: 'mistake',
      text: 'Average speed is total distance over total time. Averaging two speeds only works if you spent the same time at each.',
    },
    {
      kind: 'mistake',
      text: 'Rest stops count. The clock keeps running while you stand still, so a break lowers the average speed of the trip.',
    },
    {
      kind: 'check',
      text: 'Compare with speeds you know: walking is about 1.4 m/s, a top sprinter 10 m/s and a car on the highway 30 m/s.',
    },
    {
      kind: 'mistake',
      text: 'Distance counts every step. Displacement compares only the finish with the start, and has a direction. Average velocity is displacement over time.',
    },
  ],
});
