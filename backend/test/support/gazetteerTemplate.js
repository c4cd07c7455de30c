export const GAZETTEER_TEMPLATE = { name: 'empty' };
