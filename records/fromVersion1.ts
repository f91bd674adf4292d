import type {Step} from './migrationStep';

export const fromVersion1: Step = {};
