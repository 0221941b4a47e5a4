import { createOptionalNumberSchema } from '../../utils/numberInput';

export const priceSchema = createOptionalNumberSchema({ moreThan: 0, decimalPlaces: 2 });
