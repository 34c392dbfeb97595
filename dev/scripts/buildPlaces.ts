import { writeFileSync } from 'node:fs';
import { encodeLandmarks } from '../places/encodeLandmarks';

writeFileSync(
  'domain/places/data/landmarks.json',
  `${JSON.stringify(encodeLandmarks(), null, 2)}\n`,
);
