import { parseCiqual } from './parse-ciqual';

const SAMPLE_CELLS_BY_HEADER = {
  alim_code: '100',
  alim_nom_eng: 'Sample, raw',
  '"Energy,\nRegulation\nEU No\n1169\n2011 (kJ\n100g)"': '418',
  '"Energy,\nRegulation\nEU No\n1169\n2011 (kcal\n100g)"': '100',
  '"Protein\n(g\n100g)"': '9,5',
  '"Carbohydrate\n(g\n100g)"': '8',
  '"Fat (g\n100g)"': '4',
  '"Sugars\n(g\n100g)"': '< 0,5',
  '"FA\nsaturated\n(g\n100g)"': 'traces',
  '"Sodium\n(mg\n100g)"': '445',
};

function parseSampleRow(fiberCell: string) {
  const cellsByHeader = { ...SAMPLE_CELLS_BY_HEADER, '"Fibres\n(g\n100g)"': fiberCell };
  const rows = [Object.keys(cellsByHeader), Object.values(cellsByHeader)];
  return parseCiqual(rows.map((row) => row.join('\t')).join('\n'))['ciqual:100'];
}

test('reads each nutrient from under its multi-line header', () => {
  expect(parseSampleRow('0')).toEqual({
    name: 'Sample, raw',
    kcal: 100,
    proteinG: 9.5,
    carbsG: 8,
    fatG: 4,
    saturatedFatG: 0,
    fiberG: 0,
    sugarG: 0.25,
    sodiumMg: 445,
  });
});

test('adds fiber to carbohydrate', () => {
  expect(parseSampleRow('2,5')).toMatchObject({ carbsG: 10.5, fiberG: 2.5 });
});

test('leaves carbohydrate unknown when fiber is unknown', () => {
  expect(parseSampleRow('-')).toMatchObject({ carbsG: null, fiberG: null });
});

test('names a missing column', () => {
  expect(() => parseCiqual('code\tname\n1\tSample')).toThrow('no column "alim_code"');
});
