import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { type Daemon, startDaemon } from './daemon';

const openNamespaces = new Set<Namespace>();
process.once('exit', () => openNamespaces.forEach(namespace => namespace.close()));

/** A Linux network namespace. It has no link to the machine's own network. */
export class Namespace {
  readonly name: string;
  /** Runs the arguments that follow it inside the namespace. */
  readonly commandPrefix: string[];

  constructor(label: string) {
    this.name = `chalkbeam-${label}-${randomBytes(4).toString('hex')}`;
    this.commandPrefix = ['ip', 'netns', 'exec', this.name];
    execFileSync('ip', ['netns', 'add', this.name]);
    openNamespaces.add(this);
    this.runScript('ip link set lo up');
  }

  /** Runs shell commands, throws at the first that fails, and returns their output. */
  runScript(script: string): string {
    return execFileSync('ip', ['netns', 'exec', this.name, 'sh', '-ec', script], {
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  /** Replaces all of the namespace's nftables rules. */
  setRuleset(ruleset: string): void {
    this.runScript(`nft -f - <<'END'\nflush ruleset\n${ruleset}\nEND`);
  }

  /** Starts `command`, and waits until it listens on the TCP `endpoint` (`ADDRESS:PORT`). */
  startListener(command: string[], endpoint: string): Promise<Daemon> {
    return startDaemon(
      [...this.commandPrefix, ...command],
      () => this.runScript(`ss --no-header --listening --tcp --numeric src ${endpoint}`) !== '',
    );
  }

  /** Also kills what still runs inside, such as a proxy's child whose client has vanished. */
  close(): void {
    openNamespaces.delete(this);
    const output = execFileSync('ip', ['netns', 'pids', this.name], { encoding: 'utf8' });
    // Unlike `process.kill`, this tolerates a process that has exited meanwhile.
    spawnSync('sh', ['-c', `kill -KILL ${output.replaceAll('\n', ' ')}`]);
    execFileSync('ip', ['netns', 'delete', this.name]);
  }
}
