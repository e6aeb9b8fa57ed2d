import openApi from '../../server/openapi.json';
import { errorTexts } from '../i18n';
import { FEATURES } from './features';

const { schemas } = openApi.components;

test('every refusal code of the server has a text', () => {
  const codes = schemas.ErrorResponse.properties.code.enum;

  expect(codes.filter((code) => !(code in errorTexts))).toEqual([]);
});

test('every kind of transaction has a presenter', () => {
  const kinds = schemas.TransactionDetails.oneOf.map(
    ({ $ref }) => schemas[$ref.split('/').pop()].properties.kind.const
  );

  expect(kinds.filter((kind) => !FEATURES.some((feature) => feature.presenters?.[kind]))).toEqual(
    []
  );
});
