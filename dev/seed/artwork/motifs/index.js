import { drawPiercedEar, drawTattoo } from './bodyArtMotifs.js';
import { drawClosedEye, drawManicure } from './cosmeticMotifs.js';
import { drawFade, drawLongHair } from './hairMotifs.js';
import { drawMassageStones, drawSkincareSet } from './spaMotifs.js';

/** Each takes `(palette, variant)`, and is centred on the origin of an 800 x 800 canvas. */
export const MOTIFS_BY_PROFESSION = {
  hairstylist: drawLongHair,
  colorist: drawLongHair,
  barber: drawFade,
  tattoo_artist: drawTattoo,
  piercer: drawPiercedEar,
  nail_technician: drawManicure,
  esthetician: drawSkincareSet,
  skincare_specialist: drawSkincareSet,
  lash_brow_artist: drawClosedEye,
  makeup_artist: drawClosedEye,
  massage_therapist: drawMassageStones,
};
