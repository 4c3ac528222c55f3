import path from 'node:path';

import { generateImages } from './assets/generate-images';
import { generateTones } from './assets/generate-tones';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');

generateTones(path.join(ASSETS_DIRECTORY, 'sounds'));
void generateImages(path.join(ASSETS_DIRECTORY, 'source'), path.join(ASSETS_DIRECTORY, 'images'));
