import type {
  DeliveryReviewInput,
  ListTripsData,
  LoadChangeInput,
  NewTripInput,
  StageReportInput,
  Trip,
  TripCancellationInput,
  TripPage,
} from '../../types/api';
import type { ApiClient, PhotoUpload } from '../api/apiClient';

export function fetchTrips(client: ApiClient, query: ListTripsData['query']): Promise<TripPage> {
  return client.get('/trips', query);
}

export function fetchTrip(client: ApiClient, tripId: string): Promise<Trip> {
  return client.get(`/trips/${tripId}`);
}

export function assignTrip(client: ApiClient, trip: NewTripInput): Promise<Trip> {
  return client.post('/trips', trip);
}

export function changeLoad(
  client: ApiClient,
  tripId: string,
  change: LoadChangeInput,
): Promise<Trip> {
  return client.patch(`/trips/${tripId}`, change);
}

export function recordStage(
  client: ApiClient,
  tripId: string,
  report: StageReportInput,
): Promise<Trip> {
  return client.post(`/trips/${tripId}/stages`, report);
}

export function cancelTrip(
  client: ApiClient,
  tripId: string,
  cancellation: TripCancellationInput,
): Promise<Trip> {
  return client.post(`/trips/${tripId}/cancel`, cancellation);
}

export function reviewDelivery(
  client: ApiClient,
  tripId: string,
  review: DeliveryReviewInput,
): Promise<Trip> {
  return client.post(`/trips/${tripId}/delivery-review`, review);
}

export function markTripSeen(client: ApiClient, tripId: string): Promise<Trip> {
  return client.post(`/trips/${tripId}/seen`);
}

export function uploadSignature(
  client: ApiClient,
  tripId: string,
  upload: PhotoUpload,
): Promise<Trip> {
  return client.uploadPhoto(`/trips/${tripId}/signature`, upload);
}
