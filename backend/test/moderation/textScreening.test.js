import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertPublicText } from '../../src/services/textScreeningService.js';

for (const text of [
  'Nipple piercing and genital piercing',
  'Brazilian wax, vajacial and anal bleaching',
  'Van Dyke beard trims in Scunthorpe, Middlesex',
  'Flame-retardant capes; acrylic retarder; líquido retardador',
  'Massage for spastic muscles',
  'Keep your station spic and span',
  'Pumpkin spice gel in shades N16 and F46',
  'Tinte negro y tatuajes en negro y gris, con Kike',
  'Dick Fagan, Ana Fagundes and Sam Dykes',
  'Send 5pics of your work to @tranyen.nails',
  'Nigerian braids, open at night',
  'Cần thợ nail, bao lương, làm ngay, nghỉ Chủ nhật. Gặp chị Bích, chị Nga, anh Phúc hoặc cô Dung',
  '',
  null,
]) {
  test(`accepts ${JSON.stringify(text)}`, () => {
    assert.doesNotThrow(() => assertPublicText({ description: text }));
  });
}

for (const [description, text] of [
  ['in plain text', 'No retards'],
  ['in capitals with repeated letters', 'RETAAARD'],
  ['in leetspeak', 'r3t4rd'],
  ['with lookalike characters', 'ｒｅｔａｒｄ'],
  ['in Spanish', 'Eres un maricón'],
  ['next to an allowed word', 'retardant retard'],
]) {
  test(`rejects a slur ${description}`, () => {
    assert.throws(() => assertPublicText({ title: 'Barber', bio: text }), {
      status: 400,
      fields: { bio: { code: 'offensive_language', message: 'bio contains a slur' } },
    });
  });
}
