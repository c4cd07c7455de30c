import { GAZETTEER_VERSION, importGazetteer } from '../../src/gazetteer/importGazetteer.js';

export const GAZETTEER_TEMPLATE = {
  name: `gazetteer_${GAZETTEER_VERSION}`,
  populateDatabase: importGazetteer,
};
