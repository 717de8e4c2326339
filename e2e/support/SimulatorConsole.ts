import { expect, type APIRequestContext } from '@playwright/test';

interface Fault {
  mode: 'none' | 'delay' | 'delay_response' | 'drop' | 'fail' | 'refuse';
  delayMs?: number;
  /** Limits the fault to requests whose "METHOD /path" contains this text. */
  match?: string;
  requestCount?: number;
}

interface Email {
  id: number;
  subject: string;
  text: string;
  html: string;
  code: string | null;
  attachmentNames: string[];
}

/** A client of the simulator console's JSON API. */
export class SimulatorConsole {
  private readonly faultNames = new Set<string>();

  constructor(
    private readonly request: APIRequestContext,
    private readonly consoleUrl: string,
  ) {}

  async sendRequest<Body>(method: string, path: string, data?: object): Promise<Body> {
    const response = await this.request.fetch(this.consoleUrl + path, { method, data });
    await expect(response).toBeOK();
    return response.json();
  }

  async setClock(time: string): Promise<void> {
    await this.sendRequest('POST', '/clock', { time });
  }

  async advanceClock(advanceMinutes: number): Promise<void> {
    await this.sendRequest('POST', '/clock', { advanceMinutes });
  }

  /** Returns the scenario's result message. */
  async runScenario(id: string, fields: Record<string, string> = {}): Promise<string> {
    return (await this.sendRequest<{ message: string }>('POST', `/scenarios/${id}`, fields))
      .message;
  }

  /** `name` is `api` or the name of a simulator. */
  async setFault(name: string, fault: Fault): Promise<void> {
    this.faultNames.add(name);
    await this.sendRequest('PUT', `/faults/${name}`, fault);
  }

  async clearFaults(): Promise<void> {
    await Promise.all([...this.faultNames].map((name) => this.setFault(name, { mode: 'none' })));
  }

  /** Lists the newest email first. */
  async listEmails(to: string): Promise<Email[]> {
    const path = `/mail/messages?to=${encodeURIComponent(to)}`;
    return (await this.sendRequest<{ messages: Email[] }>('GET', path)).messages;
  }

  /** Call it after the code request has been answered. */
  async readSignInCode(to: string): Promise<string> {
    const code = (await this.listEmails(to)).find((email) => email.code)?.code;
    if (!code) throw new Error(`The inbox has no sign-in code for to="${to}"`);
    return code;
  }
}
