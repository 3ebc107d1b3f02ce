// The package has the same interface for both polynomials, and declares it for only one.
declare module 'crc-32/crc32c' {
  import CRC32 from 'crc-32';
  export default CRC32;
}
