import {
  createScissors,
  createScissorsModel,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';

function createCurvedMayo(): InstrumentModel {
  return createScissorsModel(
    createScissors({
      length: 170,
      bladeLength: 60,
      bladeWidth: 10,
      bladeThickness: 2.7,
      tipWidth: 3,
      shankWidth: 4.6,
      bends: [{ startX: 12, length: 48, degrees: 21 }],
    }),
  );
}

function createMetzenbaum(): InstrumentModel {
  return createScissorsModel(
    createScissors({
      length: 180,
      bladeLength: 42,
      bladeWidth: 6,
      bladeThickness: 1.7,
      tipWidth: 2.3,
      shankWidth: 3,
      bends: [{ startX: 10, length: 32, degrees: 21 }],
    }),
  );
}

export const instruments: InstrumentFamily = {
  'mayo-c': createCurvedMayo,
  metz: createMetzenbaum,
};
