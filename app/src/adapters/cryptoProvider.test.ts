import { FakeCryptoProvider } from '../../../dev/fakes/FakeCryptoProvider';
import { cryptoProvider } from './cryptoProvider';

it.each([
  ['expo-crypto', cryptoProvider],
  ['the fake', new FakeCryptoProvider()],
])('%s returns SHA-256 as zero-padded lower-case hexadecimal', async (_name, provider) => {
  expect(await provider.calculateSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
