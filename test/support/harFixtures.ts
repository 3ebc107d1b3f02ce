type ExchangeOptions = {
  method?: string;
  url?: string;
  status?: number;
  postData?: object;
  content?: object;
};

export function createJsonBody(text: string) {
  return { mimeType: 'application/json; charset=utf-8', text };
}

/** Every member that must not be stored contains "secret". */
export function createHarEntry(options: ExchangeOptions = {}) {
  const { method = 'GET', status = 200, postData, content = createJsonBody('{}') } = options;
  const { url = 'https://api.example.com/orders?token=secret' } = options;
  const headers = [{ name: 'Authorization', value: 'secret' }];
  const cookies = [{ name: 'session', value: 'secret' }];
  const queryString = [{ name: 'token', value: 'secret' }];
  return {
    request: { method, url, headers, cookies, queryString, postData },
    response: { status, headers, cookies, content },
  };
}

export function createHar(entries: unknown[]) {
  return JSON.stringify({ log: { version: '1.2', pages: [], entries } }, null, 2);
}
