import { startCluster } from './postgres-cluster';

export default async function setUp() {
  const cluster = await startCluster(['fsync=off', 'max_connections=300']);
  process.env.TEST_POSTGRES_URL = cluster.url;
  return () => cluster.stop();
}
