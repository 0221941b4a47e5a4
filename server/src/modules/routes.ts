import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { authRoutes } from './auth/routes.ts';
import { companyRoutes } from './companies/companyRoutes.ts';
import { ingestKeyRoutes } from './companies/ingestKeyRoutes.ts';
import { plantRoutes } from './sites/plantRoutes.ts';
import { projectRoutes } from './sites/projectRoutes.ts';
import { driverRoutes } from './users/driverRoutes.ts';
import { profileRoutes } from './users/profileRoutes.ts';
import { userRoutes } from './users/userRoutes.ts';
import { vehicleRoutes } from './vehicles/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import { pricingRoutes } from './topups/pricingRoutes.ts';
import { topUpRoutes } from './topups/routes.ts';

export const areaRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(authRoutes);
  await app.register(userRoutes);
  await app.register(driverRoutes);
  await app.register(profileRoutes);
  await app.register(plantRoutes);
  await app.register(projectRoutes);
  await app.register(companyRoutes);
  await app.register(ingestKeyRoutes);
  await app.register(vehicleRoutes);
  await app.register(topUpRoutes);
  await app.register(pricingRoutes);
  await app.register(reportRoutes);
};
