import { setTimeout } from 'node:timers/promises';
import { DATABASE_TIMEOUT_MS, type Cluster } from './cluster.ts';

async function interruptDatabase(nodes, fault: 'refuse' | 'silence', durationMs: number) {
  for (const { proxy } of nodes) proxy[fault]();
  await setTimeout(durationMs);
  for (const { proxy } of nodes) proxy.restore();
}

const DATABASE_FAULTS = [
  (node) => node.proxy.dropCommitResponses(10),
  (node) => node.proxy.cutConnections(),
  (node) => interruptDatabase([node], 'silence', DATABASE_TIMEOUT_MS),
  (_node, cluster) => interruptDatabase(cluster.nodes, 'refuse', 1_000),
];

/**
 * Alternates database faults and kills between the nodes. It ends with every database fault on both
 * nodes and no kill, because a restart would hide a leaked connection or a dead listener.
 */
export function createFaultSchedule(cluster: Cluster, killCount: number) {
  const steps: (() => unknown)[] = [];
  for (let index = 0; index < killCount; index++) {
    const node = cluster.nodes[index % cluster.nodes.length];
    steps.push(
      () => DATABASE_FAULTS[index % DATABASE_FAULTS.length](node, cluster),
      async () => {
        await node.killProcess();
        await node.startProcess();
      },
    );
  }
  for (const injectFault of DATABASE_FAULTS) {
    steps.push(...cluster.nodes.map((node) => () => injectFault(node, cluster)));
  }
  return steps;
}
