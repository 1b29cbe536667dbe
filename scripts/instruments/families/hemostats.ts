import {
  createJawModel,
  createSerratedClamp,
  createTransversePattern,
  type InstrumentFamily,
  type InstrumentModel,
} from '../modeling';

/** Kelly and Crile share every dimension except the serrated part of the jaw. */
function createCurvedHemostat(patternFraction: number): InstrumentModel {
  return createJawModel(
    createSerratedClamp({
      length: 140,
      jawLength: 46,
      bends: [{ startX: 15, length: 31, degrees: 30 }],
      pattern: createTransversePattern(),
      patternFraction,
    }),
  );
}

function createKocher(): InstrumentModel {
  const clamp = createSerratedClamp({
    length: 160,
    jawLength: 50,
    gauge: 1.1,
    tipWidth: 3.4,
    pattern: createTransversePattern({ pitch: 1 }),
    hasTeeth: true,
  });
  return createJawModel(clamp, { closeDetail: { width: 20 } });
}

export const instruments: InstrumentFamily = {
  kelly: () => createCurvedHemostat(0.5),
  crile: () => createCurvedHemostat(1),
  kocher: createKocher,
};
