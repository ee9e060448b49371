declare module 'eth-phishing-detect' {
  export default function checkDomain(hostname: string): boolean;
}
