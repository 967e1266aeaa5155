/** Ley 24.788 prescribes these words, so they are never translated. */
export const alcoholLegends = ['BEBER CON MODERACIÓN', 'PROHIBIDA SU VENTA A MENORES DE 18 AÑOS'] as const;
