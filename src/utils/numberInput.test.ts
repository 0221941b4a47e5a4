import { createNumberSchema, createOptionalNumberSchema, parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['  8 ', 8],
    ['１２．５', 12.5],
    ['１２，５', 12.5],
    ['12。5', 12.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['-3', -3],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it.each(['', '1,200', '1 2', '1.2.3', '1e3', '0x10', '12 m'])('rejects %j', (text) => {
    expect(parseNumberInput(text)).toBeNull();
  });
});

describe('createNumberSchema', () => {
  const schema = createNumberSchema({
    requiredMessage: 'Enter the volume',
    moreThan: 0,
    max: 5000,
    decimalPlaces: 1,
    unit: 'm³',
  });

  it('casts typed text to a number', () => {
    expect(schema.validateSync(' 7,5 ')).toBe(7.5);
  });

  it.each([
    [undefined, 'Enter the volume'],
    [' ', 'Enter the volume'],
    ['ten', 'Enter a number, such as 12'],
    ['1,200', 'Write 1200 or 1.2'],
    ['0', 'Enter more than 0 m³'],
    ['5001', 'Enter at most 5,000 m³'],
    ['1.25', 'Use at most 1 decimal'],
  ])('reports %j as %j', (text, expectedMessage) => {
    expect(() => schema.validateSync(text)).toThrow(expectedMessage);
  });
});

describe('createOptionalNumberSchema', () => {
  it('casts empty text to null', () => {
    expect(createOptionalNumberSchema({ min: 1 }).validateSync('')).toBeNull();
  });

  it('requires a whole number when decimalPlaces is 0', () => {
    expect(() => createOptionalNumberSchema({ decimalPlaces: 0 }).validateSync('1.5')).toThrow(
      'Enter a whole number',
    );
  });
});
