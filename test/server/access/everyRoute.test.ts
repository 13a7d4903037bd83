import { describe } from 'vitest';
import { accessTests } from './access';
import { badRequestTests } from './badRequests';
import { sceneOnPostgres } from './sceneOnPostgres';
import { sideDoorTests } from './sideDoors';

const scene = sceneOnPostgres();

describe('who may call what', () => accessTests(scene));
describe('ways around the table', () => sideDoorTests(scene));
describe('bad requests', () => badRequestTests(scene));
