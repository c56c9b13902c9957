declare module 'zengin-code' {
  export interface ZenginEntry {
    code: string;
    name: string;
    kana: string;
    roma: string;
  }

  export interface ZenginBank extends ZenginEntry {
    branches: Record<string, ZenginEntry>;
  }

  const banks: Record<string, ZenginBank>;
  export default banks;
}
