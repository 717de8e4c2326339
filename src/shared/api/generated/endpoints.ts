/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import {
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  AccessTokenGrant,
  AccessTokenRequestInput,
  AccountExport,
  ArrivalBoard,
  BalancePaymentRequestInput,
  BikeReturnReportInput,
  BillingSummary,
  CardSetup,
  CardSetupLink,
  CardSetupRequestInput,
  CreateSessionHeaders,
  DepartureBoard,
  Disruption,
  DisruptionList,
  ExtensionQuote,
  Favourite,
  FavouriteCardList,
  FavouriteList,
  FavouriteUpdateInput,
  GeocodingResults,
  GetDisruptionParams,
  GetExtensionQuoteParams,
  GetNearbyParams,
  GetStatementPdfParams,
  Health,
  HistoryPage,
  IngestCarParksBody,
  IngestIncidentsBody,
  IngestRoadSpeeds200,
  IngestRoadSpeedsBody,
  JourneyPage,
  JourneyRefreshInput,
  JourneySearchInput,
  LineDetail,
  LineList,
  LineShapeList,
  ListArrivalsParams,
  ListDeparturesParams,
  ListDisruptionsParams,
  ListFavouriteCardsParams,
  ListHistoryParams,
  ListLinesParams,
  ListReportsParams,
  ListStatementsParams,
  MobilitySession,
  Nearby,
  NewFavouriteInput,
  OfferList,
  OfferRequestInput,
  PayBalanceHeaders,
  Payment,
  PaymentMethodList,
  PostpaidConsentInput,
  Problem,
  ProblemReport,
  ProductList,
  Purchase,
  PurchaseRequestInput,
  PurchaseTicketsHeaders,
  PushDeviceInput,
  Receipt,
  RefreshedJourney,
  Region,
  ReportPage,
  ReportRequestInput,
  ReverseGeocodeParams,
  ReverseGeocodingResult,
  SearchLocationsParams,
  SessionCancellationInput,
  SessionExtensionInput,
  SessionList,
  SessionRequestInput,
  SignInCodeReceipt,
  SignInCodeRequestInput,
  StatementDetail,
  StatementPage,
  StopDetail,
  TariffList,
  Ticket,
  Traffic,
  User,
  UserUpdateInput,
  ValidationInput,
  Wallet
} from './endpoints.schemas';

import { sendRequest } from '../sendRequest';
import type { ErrorType } from '../sendRequest';


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



/**
 * @summary The instance serves planning and live data
 */
export const getLiveness = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Health>(
      {url: `/health/live`, method: 'GET', signal
    },
      options);
    }
  



export const getGetLivenessQueryKey = () => {
    return [
    `/health/live`
    ] as const;
    }

    
export const getGetLivenessQueryOptions = <TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetLivenessQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getLiveness>>> = ({ signal }) => getLiveness(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetLivenessQueryResult = NonNullable<Awaited<ReturnType<typeof getLiveness>>>
export type GetLivenessQueryError = ErrorType<Problem | Problem>


export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLiveness>>,
          TError,
          Awaited<ReturnType<typeof getLiveness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLiveness>>,
          TError,
          Awaited<ReturnType<typeof getLiveness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary The instance serves planning and live data
 */

export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetLivenessQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary The instance also reaches PostgreSQL
 */
export const getReadiness = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Health>(
      {url: `/health/ready`, method: 'GET', signal
    },
      options);
    }
  



export const getGetReadinessQueryKey = () => {
    return [
    `/health/ready`
    ] as const;
    }

    
export const getGetReadinessQueryOptions = <TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetReadinessQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getReadiness>>> = ({ signal }) => getReadiness(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetReadinessQueryResult = NonNullable<Awaited<ReturnType<typeof getReadiness>>>
export type GetReadinessQueryError = ErrorType<Problem | Problem>


export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReadiness>>,
          TError,
          Awaited<ReturnType<typeof getReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReadiness>>,
          TError,
          Awaited<ReturnType<typeof getReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary The instance also reaches PostgreSQL
 */

export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetReadinessQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getRegion = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Region>(
      {url: `/region`, method: 'GET', signal
    },
      options);
    }
  



export const getGetRegionQueryKey = () => {
    return [
    `/region`
    ] as const;
    }

    
export const getGetRegionQueryOptions = <TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetRegionQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getRegion>>> = ({ signal }) => getRegion(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetRegionQueryResult = NonNullable<Awaited<ReturnType<typeof getRegion>>>
export type GetRegionQueryError = ErrorType<Problem | Problem>


export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRegion>>,
          TError,
          Awaited<ReturnType<typeof getRegion>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRegion>>,
          TError,
          Awaited<ReturnType<typeof getRegion>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetRegionQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const searchLocations = (
    params: SearchLocationsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<GeocodingResults>(
      {url: `/geocoding/search`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getSearchLocationsQueryKey = (params?: SearchLocationsParams,) => {
    return [
    `/geocoding/search`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getSearchLocationsQueryOptions = <TData = Awaited<ReturnType<typeof searchLocations>>, TError = ErrorType<Problem | Problem>>(params: SearchLocationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchLocations>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getSearchLocationsQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof searchLocations>>> = ({ signal }) => searchLocations(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof searchLocations>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type SearchLocationsQueryResult = NonNullable<Awaited<ReturnType<typeof searchLocations>>>
export type SearchLocationsQueryError = ErrorType<Problem | Problem>


export function useSearchLocations<TData = Awaited<ReturnType<typeof searchLocations>>, TError = ErrorType<Problem | Problem>>(
 params: SearchLocationsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchLocations>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof searchLocations>>,
          TError,
          Awaited<ReturnType<typeof searchLocations>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useSearchLocations<TData = Awaited<ReturnType<typeof searchLocations>>, TError = ErrorType<Problem | Problem>>(
 params: SearchLocationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchLocations>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof searchLocations>>,
          TError,
          Awaited<ReturnType<typeof searchLocations>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useSearchLocations<TData = Awaited<ReturnType<typeof searchLocations>>, TError = ErrorType<Problem | Problem>>(
 params: SearchLocationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchLocations>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useSearchLocations<TData = Awaited<ReturnType<typeof searchLocations>>, TError = ErrorType<Problem | Problem>>(
 params: SearchLocationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof searchLocations>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getSearchLocationsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const reverseGeocode = (
    params: ReverseGeocodeParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ReverseGeocodingResult>(
      {url: `/geocoding/reverse`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getReverseGeocodeQueryKey = (params?: ReverseGeocodeParams,) => {
    return [
    `/geocoding/reverse`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getReverseGeocodeQueryOptions = <TData = Awaited<ReturnType<typeof reverseGeocode>>, TError = ErrorType<Problem | Problem>>(params: ReverseGeocodeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof reverseGeocode>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getReverseGeocodeQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof reverseGeocode>>> = ({ signal }) => reverseGeocode(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof reverseGeocode>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ReverseGeocodeQueryResult = NonNullable<Awaited<ReturnType<typeof reverseGeocode>>>
export type ReverseGeocodeQueryError = ErrorType<Problem | Problem>


export function useReverseGeocode<TData = Awaited<ReturnType<typeof reverseGeocode>>, TError = ErrorType<Problem | Problem>>(
 params: ReverseGeocodeParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof reverseGeocode>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof reverseGeocode>>,
          TError,
          Awaited<ReturnType<typeof reverseGeocode>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useReverseGeocode<TData = Awaited<ReturnType<typeof reverseGeocode>>, TError = ErrorType<Problem | Problem>>(
 params: ReverseGeocodeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof reverseGeocode>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof reverseGeocode>>,
          TError,
          Awaited<ReturnType<typeof reverseGeocode>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useReverseGeocode<TData = Awaited<ReturnType<typeof reverseGeocode>>, TError = ErrorType<Problem | Problem>>(
 params: ReverseGeocodeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof reverseGeocode>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useReverseGeocode<TData = Awaited<ReturnType<typeof reverseGeocode>>, TError = ErrorType<Problem | Problem>>(
 params: ReverseGeocodeParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof reverseGeocode>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getReverseGeocodeQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const searchJourneys = (
    journeySearchInput: JourneySearchInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<JourneyPage>(
      {url: `/journeys/search`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: journeySearchInput, signal
    },
      options);
    }
  


export const getSearchJourneysMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof searchJourneys>>, TError,{data: JourneySearchInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof searchJourneys>>, TError,{data: JourneySearchInput}, TContext> => {

const mutationKey = ['searchJourneys'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof searchJourneys>>, {data: JourneySearchInput}> = (props) => {
          const {data} = props ?? {};

          return  searchJourneys(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SearchJourneysMutationResult = NonNullable<Awaited<ReturnType<typeof searchJourneys>>>
    export type SearchJourneysMutationBody = JourneySearchInput
    export type SearchJourneysMutationError = ErrorType<Problem | Problem>

    export const useSearchJourneys = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof searchJourneys>>, TError,{data: JourneySearchInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof searchJourneys>>,
        TError,
        {data: JourneySearchInput},
        TContext
      > => {

      const mutationOptions = getSearchJourneysMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const refreshJourney = (
    journeyRefreshInput: JourneyRefreshInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<RefreshedJourney>(
      {url: `/journeys/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: journeyRefreshInput, signal
    },
      options);
    }
  


export const getRefreshJourneyMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refreshJourney>>, TError,{data: JourneyRefreshInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof refreshJourney>>, TError,{data: JourneyRefreshInput}, TContext> => {

const mutationKey = ['refreshJourney'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof refreshJourney>>, {data: JourneyRefreshInput}> = (props) => {
          const {data} = props ?? {};

          return  refreshJourney(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RefreshJourneyMutationResult = NonNullable<Awaited<ReturnType<typeof refreshJourney>>>
    export type RefreshJourneyMutationBody = JourneyRefreshInput
    export type RefreshJourneyMutationError = ErrorType<Problem | Problem>

    export const useRefreshJourney = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refreshJourney>>, TError,{data: JourneyRefreshInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof refreshJourney>>,
        TError,
        {data: JourneyRefreshInput},
        TContext
      > => {

      const mutationOptions = getRefreshJourneyMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getStop = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<StopDetail>(
      {url: `/stops/${encodeURIComponent(String(id))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetStopQueryKey = (id?: string,) => {
    return [
    `/stops/${id}`
    ] as const;
    }

    
export const getGetStopQueryOptions = <TData = Awaited<ReturnType<typeof getStop>>, TError = ErrorType<Problem | Problem>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStop>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetStopQueryKey(id);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getStop>>> = ({ signal }) => getStop(id, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getStop>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetStopQueryResult = NonNullable<Awaited<ReturnType<typeof getStop>>>
export type GetStopQueryError = ErrorType<Problem | Problem>


export function useGetStop<TData = Awaited<ReturnType<typeof getStop>>, TError = ErrorType<Problem | Problem>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStop>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStop>>,
          TError,
          Awaited<ReturnType<typeof getStop>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStop<TData = Awaited<ReturnType<typeof getStop>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStop>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStop>>,
          TError,
          Awaited<ReturnType<typeof getStop>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStop<TData = Awaited<ReturnType<typeof getStop>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStop>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetStop<TData = Awaited<ReturnType<typeof getStop>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStop>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetStopQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listDepartures = (
    id: string,
    params?: ListDeparturesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<DepartureBoard>(
      {url: `/stops/${encodeURIComponent(String(id))}/departures`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListDeparturesQueryKey = (id?: string,
    params?: ListDeparturesParams,) => {
    return [
    `/stops/${id}/departures`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListDeparturesQueryOptions = <TData = Awaited<ReturnType<typeof listDepartures>>, TError = ErrorType<Problem | Problem>>(id: string,
    params?: ListDeparturesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDepartures>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListDeparturesQueryKey(id,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listDepartures>>> = ({ signal }) => listDepartures(id,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listDepartures>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListDeparturesQueryResult = NonNullable<Awaited<ReturnType<typeof listDepartures>>>
export type ListDeparturesQueryError = ErrorType<Problem | Problem>


export function useListDepartures<TData = Awaited<ReturnType<typeof listDepartures>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: undefined |  ListDeparturesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDepartures>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDepartures>>,
          TError,
          Awaited<ReturnType<typeof listDepartures>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListDepartures<TData = Awaited<ReturnType<typeof listDepartures>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: ListDeparturesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDepartures>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDepartures>>,
          TError,
          Awaited<ReturnType<typeof listDepartures>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListDepartures<TData = Awaited<ReturnType<typeof listDepartures>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: ListDeparturesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDepartures>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListDepartures<TData = Awaited<ReturnType<typeof listDepartures>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: ListDeparturesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDepartures>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListDeparturesQueryOptions(id,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listArrivals = (
    id: string,
    params?: ListArrivalsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ArrivalBoard>(
      {url: `/stops/${encodeURIComponent(String(id))}/arrivals`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListArrivalsQueryKey = (id?: string,
    params?: ListArrivalsParams,) => {
    return [
    `/stops/${id}/arrivals`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListArrivalsQueryOptions = <TData = Awaited<ReturnType<typeof listArrivals>>, TError = ErrorType<Problem | Problem>>(id: string,
    params?: ListArrivalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArrivals>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListArrivalsQueryKey(id,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listArrivals>>> = ({ signal }) => listArrivals(id,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listArrivals>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListArrivalsQueryResult = NonNullable<Awaited<ReturnType<typeof listArrivals>>>
export type ListArrivalsQueryError = ErrorType<Problem | Problem>


export function useListArrivals<TData = Awaited<ReturnType<typeof listArrivals>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: undefined |  ListArrivalsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArrivals>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listArrivals>>,
          TError,
          Awaited<ReturnType<typeof listArrivals>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListArrivals<TData = Awaited<ReturnType<typeof listArrivals>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: ListArrivalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArrivals>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listArrivals>>,
          TError,
          Awaited<ReturnType<typeof listArrivals>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListArrivals<TData = Awaited<ReturnType<typeof listArrivals>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: ListArrivalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArrivals>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListArrivals<TData = Awaited<ReturnType<typeof listArrivals>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: ListArrivalsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArrivals>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListArrivalsQueryOptions(id,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listLines = (
    params?: ListLinesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<LineList>(
      {url: `/lines`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListLinesQueryKey = (params?: ListLinesParams,) => {
    return [
    `/lines`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListLinesQueryOptions = <TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<Problem | Problem>>(params?: ListLinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListLinesQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listLines>>> = ({ signal }) => listLines(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListLinesQueryResult = NonNullable<Awaited<ReturnType<typeof listLines>>>
export type ListLinesQueryError = ErrorType<Problem | Problem>


export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<Problem | Problem>>(
 params: undefined |  ListLinesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLines>>,
          TError,
          Awaited<ReturnType<typeof listLines>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<Problem | Problem>>(
 params?: ListLinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLines>>,
          TError,
          Awaited<ReturnType<typeof listLines>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<Problem | Problem>>(
 params?: ListLinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListLines<TData = Awaited<ReturnType<typeof listLines>>, TError = ErrorType<Problem | Problem>>(
 params?: ListLinesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLines>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListLinesQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getLine = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<LineDetail>(
      {url: `/lines/${encodeURIComponent(String(id))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetLineQueryKey = (id?: string,) => {
    return [
    `/lines/${id}`
    ] as const;
    }

    
export const getGetLineQueryOptions = <TData = Awaited<ReturnType<typeof getLine>>, TError = ErrorType<Problem | Problem>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLine>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetLineQueryKey(id);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getLine>>> = ({ signal }) => getLine(id, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getLine>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetLineQueryResult = NonNullable<Awaited<ReturnType<typeof getLine>>>
export type GetLineQueryError = ErrorType<Problem | Problem>


export function useGetLine<TData = Awaited<ReturnType<typeof getLine>>, TError = ErrorType<Problem | Problem>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLine>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLine>>,
          TError,
          Awaited<ReturnType<typeof getLine>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetLine<TData = Awaited<ReturnType<typeof getLine>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLine>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLine>>,
          TError,
          Awaited<ReturnType<typeof getLine>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetLine<TData = Awaited<ReturnType<typeof getLine>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLine>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetLine<TData = Awaited<ReturnType<typeof getLine>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLine>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetLineQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listLineShapes = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<LineShapeList>(
      {url: `/line-shapes`, method: 'GET', signal
    },
      options);
    }
  



export const getListLineShapesQueryKey = () => {
    return [
    `/line-shapes`
    ] as const;
    }

    
export const getListLineShapesQueryOptions = <TData = Awaited<ReturnType<typeof listLineShapes>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineShapes>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListLineShapesQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listLineShapes>>> = ({ signal }) => listLineShapes(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listLineShapes>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListLineShapesQueryResult = NonNullable<Awaited<ReturnType<typeof listLineShapes>>>
export type ListLineShapesQueryError = ErrorType<Problem | Problem>


export function useListLineShapes<TData = Awaited<ReturnType<typeof listLineShapes>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineShapes>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLineShapes>>,
          TError,
          Awaited<ReturnType<typeof listLineShapes>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLineShapes<TData = Awaited<ReturnType<typeof listLineShapes>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineShapes>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLineShapes>>,
          TError,
          Awaited<ReturnType<typeof listLineShapes>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListLineShapes<TData = Awaited<ReturnType<typeof listLineShapes>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineShapes>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListLineShapes<TData = Awaited<ReturnType<typeof listLineShapes>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLineShapes>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListLineShapesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getNearby = (
    params: GetNearbyParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Nearby>(
      {url: `/nearby`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetNearbyQueryKey = (params?: GetNearbyParams,) => {
    return [
    `/nearby`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetNearbyQueryOptions = <TData = Awaited<ReturnType<typeof getNearby>>, TError = ErrorType<Problem | Problem>>(params: GetNearbyParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNearby>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetNearbyQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getNearby>>> = ({ signal }) => getNearby(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getNearby>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetNearbyQueryResult = NonNullable<Awaited<ReturnType<typeof getNearby>>>
export type GetNearbyQueryError = ErrorType<Problem | Problem>


export function useGetNearby<TData = Awaited<ReturnType<typeof getNearby>>, TError = ErrorType<Problem | Problem>>(
 params: GetNearbyParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNearby>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getNearby>>,
          TError,
          Awaited<ReturnType<typeof getNearby>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetNearby<TData = Awaited<ReturnType<typeof getNearby>>, TError = ErrorType<Problem | Problem>>(
 params: GetNearbyParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNearby>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getNearby>>,
          TError,
          Awaited<ReturnType<typeof getNearby>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetNearby<TData = Awaited<ReturnType<typeof getNearby>>, TError = ErrorType<Problem | Problem>>(
 params: GetNearbyParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNearby>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetNearby<TData = Awaited<ReturnType<typeof getNearby>>, TError = ErrorType<Problem | Problem>>(
 params: GetNearbyParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getNearby>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetNearbyQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getTraffic = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Traffic>(
      {url: `/traffic`, method: 'GET', signal
    },
      options);
    }
  



export const getGetTrafficQueryKey = () => {
    return [
    `/traffic`
    ] as const;
    }

    
export const getGetTrafficQueryOptions = <TData = Awaited<ReturnType<typeof getTraffic>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTraffic>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetTrafficQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getTraffic>>> = ({ signal }) => getTraffic(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getTraffic>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetTrafficQueryResult = NonNullable<Awaited<ReturnType<typeof getTraffic>>>
export type GetTrafficQueryError = ErrorType<Problem | Problem>


export function useGetTraffic<TData = Awaited<ReturnType<typeof getTraffic>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTraffic>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getTraffic>>,
          TError,
          Awaited<ReturnType<typeof getTraffic>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetTraffic<TData = Awaited<ReturnType<typeof getTraffic>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTraffic>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getTraffic>>,
          TError,
          Awaited<ReturnType<typeof getTraffic>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetTraffic<TData = Awaited<ReturnType<typeof getTraffic>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTraffic>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetTraffic<TData = Awaited<ReturnType<typeof getTraffic>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getTraffic>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetTrafficQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const ingestCarParks = (
    ingestCarParksBody: IngestCarParksBody,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/ingest/car-parks`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ingestCarParksBody
    },
      options);
    }
  


export const getIngestCarParksMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof ingestCarParks>>, TError,{data: IngestCarParksBody}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof ingestCarParks>>, TError,{data: IngestCarParksBody}, TContext> => {

const mutationKey = ['ingestCarParks'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof ingestCarParks>>, {data: IngestCarParksBody}> = (props) => {
          const {data} = props ?? {};

          return  ingestCarParks(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type IngestCarParksMutationResult = NonNullable<Awaited<ReturnType<typeof ingestCarParks>>>
    export type IngestCarParksMutationBody = IngestCarParksBody
    export type IngestCarParksMutationError = ErrorType<Problem | Problem>

    export const useIngestCarParks = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof ingestCarParks>>, TError,{data: IngestCarParksBody}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof ingestCarParks>>,
        TError,
        {data: IngestCarParksBody},
        TContext
      > => {

      const mutationOptions = getIngestCarParksMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const deleteCarPark = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/ingest/car-parks/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }
  


export const getDeleteCarParkMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteCarPark>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteCarPark>>, TError,{id: string}, TContext> => {

const mutationKey = ['deleteCarPark'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteCarPark>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  deleteCarPark(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type DeleteCarParkMutationResult = NonNullable<Awaited<ReturnType<typeof deleteCarPark>>>
    
    export type DeleteCarParkMutationError = ErrorType<Problem | Problem>

    export const useDeleteCarPark = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteCarPark>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteCarPark>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getDeleteCarParkMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const ingestRoadSpeeds = (
    ingestRoadSpeedsBody: IngestRoadSpeedsBody,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<IngestRoadSpeeds200>(
      {url: `/ingest/road-speeds`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ingestRoadSpeedsBody
    },
      options);
    }
  


export const getIngestRoadSpeedsMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof ingestRoadSpeeds>>, TError,{data: IngestRoadSpeedsBody}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof ingestRoadSpeeds>>, TError,{data: IngestRoadSpeedsBody}, TContext> => {

const mutationKey = ['ingestRoadSpeeds'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof ingestRoadSpeeds>>, {data: IngestRoadSpeedsBody}> = (props) => {
          const {data} = props ?? {};

          return  ingestRoadSpeeds(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type IngestRoadSpeedsMutationResult = NonNullable<Awaited<ReturnType<typeof ingestRoadSpeeds>>>
    export type IngestRoadSpeedsMutationBody = IngestRoadSpeedsBody
    export type IngestRoadSpeedsMutationError = ErrorType<Problem | Problem>

    export const useIngestRoadSpeeds = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof ingestRoadSpeeds>>, TError,{data: IngestRoadSpeedsBody}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof ingestRoadSpeeds>>,
        TError,
        {data: IngestRoadSpeedsBody},
        TContext
      > => {

      const mutationOptions = getIngestRoadSpeedsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const ingestIncidents = (
    ingestIncidentsBody: IngestIncidentsBody,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/ingest/incidents`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: ingestIncidentsBody
    },
      options);
    }
  


export const getIngestIncidentsMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof ingestIncidents>>, TError,{data: IngestIncidentsBody}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof ingestIncidents>>, TError,{data: IngestIncidentsBody}, TContext> => {

const mutationKey = ['ingestIncidents'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof ingestIncidents>>, {data: IngestIncidentsBody}> = (props) => {
          const {data} = props ?? {};

          return  ingestIncidents(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type IngestIncidentsMutationResult = NonNullable<Awaited<ReturnType<typeof ingestIncidents>>>
    export type IngestIncidentsMutationBody = IngestIncidentsBody
    export type IngestIncidentsMutationError = ErrorType<Problem | Problem>

    export const useIngestIncidents = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof ingestIncidents>>, TError,{data: IngestIncidentsBody}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof ingestIncidents>>,
        TError,
        {data: IngestIncidentsBody},
        TContext
      > => {

      const mutationOptions = getIngestIncidentsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const deleteIncident = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/ingest/incidents/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }
  


export const getDeleteIncidentMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteIncident>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteIncident>>, TError,{id: string}, TContext> => {

const mutationKey = ['deleteIncident'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteIncident>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  deleteIncident(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type DeleteIncidentMutationResult = NonNullable<Awaited<ReturnType<typeof deleteIncident>>>
    
    export type DeleteIncidentMutationError = ErrorType<Problem | Problem>

    export const useDeleteIncident = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteIncident>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteIncident>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getDeleteIncidentMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * Current and upcoming disruptions, the most severe first
 */
export const listDisruptions = (
    params?: ListDisruptionsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<DisruptionList>(
      {url: `/disruptions`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListDisruptionsQueryKey = (params?: ListDisruptionsParams,) => {
    return [
    `/disruptions`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListDisruptionsQueryOptions = <TData = Awaited<ReturnType<typeof listDisruptions>>, TError = ErrorType<Problem | Problem>>(params?: ListDisruptionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDisruptions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListDisruptionsQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listDisruptions>>> = ({ signal }) => listDisruptions(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listDisruptions>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListDisruptionsQueryResult = NonNullable<Awaited<ReturnType<typeof listDisruptions>>>
export type ListDisruptionsQueryError = ErrorType<Problem | Problem>


export function useListDisruptions<TData = Awaited<ReturnType<typeof listDisruptions>>, TError = ErrorType<Problem | Problem>>(
 params: undefined |  ListDisruptionsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDisruptions>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDisruptions>>,
          TError,
          Awaited<ReturnType<typeof listDisruptions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListDisruptions<TData = Awaited<ReturnType<typeof listDisruptions>>, TError = ErrorType<Problem | Problem>>(
 params?: ListDisruptionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDisruptions>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDisruptions>>,
          TError,
          Awaited<ReturnType<typeof listDisruptions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListDisruptions<TData = Awaited<ReturnType<typeof listDisruptions>>, TError = ErrorType<Problem | Problem>>(
 params?: ListDisruptionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDisruptions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListDisruptions<TData = Awaited<ReturnType<typeof listDisruptions>>, TError = ErrorType<Problem | Problem>>(
 params?: ListDisruptionsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDisruptions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListDisruptionsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * Also returns a disruption that has ended
 */
export const getDisruption = (
    id: string,
    params?: GetDisruptionParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Disruption>(
      {url: `/disruptions/${encodeURIComponent(String(id))}`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetDisruptionQueryKey = (id?: string,
    params?: GetDisruptionParams,) => {
    return [
    `/disruptions/${id}`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetDisruptionQueryOptions = <TData = Awaited<ReturnType<typeof getDisruption>>, TError = ErrorType<Problem | Problem>>(id: string,
    params?: GetDisruptionParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDisruption>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetDisruptionQueryKey(id,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getDisruption>>> = ({ signal }) => getDisruption(id,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getDisruption>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetDisruptionQueryResult = NonNullable<Awaited<ReturnType<typeof getDisruption>>>
export type GetDisruptionQueryError = ErrorType<Problem | Problem>


export function useGetDisruption<TData = Awaited<ReturnType<typeof getDisruption>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: undefined |  GetDisruptionParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDisruption>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getDisruption>>,
          TError,
          Awaited<ReturnType<typeof getDisruption>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetDisruption<TData = Awaited<ReturnType<typeof getDisruption>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: GetDisruptionParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDisruption>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getDisruption>>,
          TError,
          Awaited<ReturnType<typeof getDisruption>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetDisruption<TData = Awaited<ReturnType<typeof getDisruption>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: GetDisruptionParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDisruption>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetDisruption<TData = Awaited<ReturnType<typeof getDisruption>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: GetDisruptionParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getDisruption>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetDisruptionQueryOptions(id,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const requestSignInCode = (
    signInCodeRequestInput: SignInCodeRequestInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<SignInCodeReceipt>(
      {url: `/auth/codes`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signInCodeRequestInput, signal
    },
      options);
    }
  


export const getRequestSignInCodeMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestSignInCode>>, TError,{data: SignInCodeRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestSignInCode>>, TError,{data: SignInCodeRequestInput}, TContext> => {

const mutationKey = ['requestSignInCode'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestSignInCode>>, {data: SignInCodeRequestInput}> = (props) => {
          const {data} = props ?? {};

          return  requestSignInCode(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RequestSignInCodeMutationResult = NonNullable<Awaited<ReturnType<typeof requestSignInCode>>>
    export type RequestSignInCodeMutationBody = SignInCodeRequestInput
    export type RequestSignInCodeMutationError = ErrorType<Problem | Problem>

    export const useRequestSignInCode = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestSignInCode>>, TError,{data: SignInCodeRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestSignInCode>>,
        TError,
        {data: SignInCodeRequestInput},
        TContext
      > => {

      const mutationOptions = getRequestSignInCodeMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const createAccessToken = (
    accessTokenRequestInput: AccessTokenRequestInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<AccessTokenGrant>(
      {url: `/auth/tokens`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: accessTokenRequestInput, signal
    },
      options);
    }
  


export const getCreateAccessTokenMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createAccessToken>>, TError,{data: AccessTokenRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createAccessToken>>, TError,{data: AccessTokenRequestInput}, TContext> => {

const mutationKey = ['createAccessToken'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createAccessToken>>, {data: AccessTokenRequestInput}> = (props) => {
          const {data} = props ?? {};

          return  createAccessToken(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreateAccessTokenMutationResult = NonNullable<Awaited<ReturnType<typeof createAccessToken>>>
    export type CreateAccessTokenMutationBody = AccessTokenRequestInput
    export type CreateAccessTokenMutationError = ErrorType<Problem | Problem>

    export const useCreateAccessToken = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createAccessToken>>, TError,{data: AccessTokenRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createAccessToken>>,
        TError,
        {data: AccessTokenRequestInput},
        TContext
      > => {

      const mutationOptions = getCreateAccessTokenMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * Signs this device out and unregisters its push token
 */
export const revokeAccessToken = (
    
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/auth/tokens/current`, method: 'DELETE'
    },
      options);
    }
  


export const getRevokeAccessTokenMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revokeAccessToken>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof revokeAccessToken>>, TError,void, TContext> => {

const mutationKey = ['revokeAccessToken'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof revokeAccessToken>>, void> = () => {
          

          return  revokeAccessToken(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RevokeAccessTokenMutationResult = NonNullable<Awaited<ReturnType<typeof revokeAccessToken>>>
    
    export type RevokeAccessTokenMutationError = ErrorType<Problem | Problem>

    export const useRevokeAccessToken = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revokeAccessToken>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof revokeAccessToken>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getRevokeAccessTokenMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getAccount = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<User>(
      {url: `/me`, method: 'GET', signal
    },
      options);
    }
  



export const getGetAccountQueryKey = () => {
    return [
    `/me`
    ] as const;
    }

    
export const getGetAccountQueryOptions = <TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetAccountQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getAccount>>> = ({ signal }) => getAccount(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetAccountQueryResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>
export type GetAccountQueryError = ErrorType<Problem | Problem>


export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAccount>>,
          TError,
          Awaited<ReturnType<typeof getAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAccount>>,
          TError,
          Awaited<ReturnType<typeof getAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetAccountQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const updateAccount = (
    userUpdateInput: UserUpdateInput,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<User>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: userUpdateInput
    },
      options);
    }
  


export const getUpdateAccountMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,{data: UserUpdateInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,{data: UserUpdateInput}, TContext> => {

const mutationKey = ['updateAccount'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateAccount>>, {data: UserUpdateInput}> = (props) => {
          const {data} = props ?? {};

          return  updateAccount(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UpdateAccountMutationResult = NonNullable<Awaited<ReturnType<typeof updateAccount>>>
    export type UpdateAccountMutationBody = UserUpdateInput
    export type UpdateAccountMutationError = ErrorType<Problem | Problem>

    export const useUpdateAccount = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,{data: UserUpdateInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateAccount>>,
        TError,
        {data: UserUpdateInput},
        TContext
      > => {

      const mutationOptions = getUpdateAccountMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const deleteAccount = (
    
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/me`, method: 'DELETE'
    },
      options);
    }
  


export const getDeleteAccountMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext> => {

const mutationKey = ['deleteAccount'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteAccount>>, void> = () => {
          

          return  deleteAccount(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type DeleteAccountMutationResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>
    
    export type DeleteAccountMutationError = ErrorType<Problem | Problem>

    export const useDeleteAccount = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteAccount>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getDeleteAccountMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const registerPushDevice = (
    pushDeviceInput: PushDeviceInput,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/me/push-device`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pushDeviceInput
    },
      options);
    }
  


export const getRegisterPushDeviceMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof registerPushDevice>>, TError,{data: PushDeviceInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof registerPushDevice>>, TError,{data: PushDeviceInput}, TContext> => {

const mutationKey = ['registerPushDevice'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof registerPushDevice>>, {data: PushDeviceInput}> = (props) => {
          const {data} = props ?? {};

          return  registerPushDevice(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RegisterPushDeviceMutationResult = NonNullable<Awaited<ReturnType<typeof registerPushDevice>>>
    export type RegisterPushDeviceMutationBody = PushDeviceInput
    export type RegisterPushDeviceMutationError = ErrorType<Problem | Problem>

    export const useRegisterPushDevice = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof registerPushDevice>>, TError,{data: PushDeviceInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof registerPushDevice>>,
        TError,
        {data: PushDeviceInput},
        TContext
      > => {

      const mutationOptions = getRegisterPushDeviceMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const exportAccount = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<AccountExport>(
      {url: `/me/export`, method: 'GET', signal
    },
      options);
    }
  



export const getExportAccountQueryKey = () => {
    return [
    `/me/export`
    ] as const;
    }

    
export const getExportAccountQueryOptions = <TData = Awaited<ReturnType<typeof exportAccount>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getExportAccountQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof exportAccount>>> = ({ signal }) => exportAccount(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof exportAccount>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ExportAccountQueryResult = NonNullable<Awaited<ReturnType<typeof exportAccount>>>
export type ExportAccountQueryError = ErrorType<Problem | Problem>


export function useExportAccount<TData = Awaited<ReturnType<typeof exportAccount>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportAccount>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportAccount>>,
          TError,
          Awaited<ReturnType<typeof exportAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useExportAccount<TData = Awaited<ReturnType<typeof exportAccount>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportAccount>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportAccount>>,
          TError,
          Awaited<ReturnType<typeof exportAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useExportAccount<TData = Awaited<ReturnType<typeof exportAccount>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useExportAccount<TData = Awaited<ReturnType<typeof exportAccount>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getExportAccountQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listFavourites = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<FavouriteList>(
      {url: `/favourites`, method: 'GET', signal
    },
      options);
    }
  



export const getListFavouritesQueryKey = () => {
    return [
    `/favourites`
    ] as const;
    }

    
export const getListFavouritesQueryOptions = <TData = Awaited<ReturnType<typeof listFavourites>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavourites>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFavouritesQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFavourites>>> = ({ signal }) => listFavourites(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listFavourites>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListFavouritesQueryResult = NonNullable<Awaited<ReturnType<typeof listFavourites>>>
export type ListFavouritesQueryError = ErrorType<Problem | Problem>


export function useListFavourites<TData = Awaited<ReturnType<typeof listFavourites>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavourites>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFavourites>>,
          TError,
          Awaited<ReturnType<typeof listFavourites>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListFavourites<TData = Awaited<ReturnType<typeof listFavourites>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavourites>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFavourites>>,
          TError,
          Awaited<ReturnType<typeof listFavourites>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListFavourites<TData = Awaited<ReturnType<typeof listFavourites>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavourites>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListFavourites<TData = Awaited<ReturnType<typeof listFavourites>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavourites>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListFavouritesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * Updates the favourite with the same kind and refId, if there is one
 */
export const saveFavourite = (
    newFavouriteInput: NewFavouriteInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Favourite>(
      {url: `/favourites`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newFavouriteInput, signal
    },
      options);
    }
  


export const getSaveFavouriteMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveFavourite>>, TError,{data: NewFavouriteInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof saveFavourite>>, TError,{data: NewFavouriteInput}, TContext> => {

const mutationKey = ['saveFavourite'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof saveFavourite>>, {data: NewFavouriteInput}> = (props) => {
          const {data} = props ?? {};

          return  saveFavourite(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SaveFavouriteMutationResult = NonNullable<Awaited<ReturnType<typeof saveFavourite>>>
    export type SaveFavouriteMutationBody = NewFavouriteInput
    export type SaveFavouriteMutationError = ErrorType<Problem | Problem>

    export const useSaveFavourite = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveFavourite>>, TError,{data: NewFavouriteInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof saveFavourite>>,
        TError,
        {data: NewFavouriteInput},
        TContext
      > => {

      const mutationOptions = getSaveFavouriteMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
/**
 * The live content of every favourite
 */
export const listFavouriteCards = (
    params?: ListFavouriteCardsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<FavouriteCardList>(
      {url: `/favourites/cards`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListFavouriteCardsQueryKey = (params?: ListFavouriteCardsParams,) => {
    return [
    `/favourites/cards`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListFavouriteCardsQueryOptions = <TData = Awaited<ReturnType<typeof listFavouriteCards>>, TError = ErrorType<Problem | Problem>>(params?: ListFavouriteCardsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavouriteCards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFavouriteCardsQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFavouriteCards>>> = ({ signal }) => listFavouriteCards(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listFavouriteCards>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListFavouriteCardsQueryResult = NonNullable<Awaited<ReturnType<typeof listFavouriteCards>>>
export type ListFavouriteCardsQueryError = ErrorType<Problem | Problem>


export function useListFavouriteCards<TData = Awaited<ReturnType<typeof listFavouriteCards>>, TError = ErrorType<Problem | Problem>>(
 params: undefined |  ListFavouriteCardsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavouriteCards>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFavouriteCards>>,
          TError,
          Awaited<ReturnType<typeof listFavouriteCards>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListFavouriteCards<TData = Awaited<ReturnType<typeof listFavouriteCards>>, TError = ErrorType<Problem | Problem>>(
 params?: ListFavouriteCardsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavouriteCards>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFavouriteCards>>,
          TError,
          Awaited<ReturnType<typeof listFavouriteCards>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListFavouriteCards<TData = Awaited<ReturnType<typeof listFavouriteCards>>, TError = ErrorType<Problem | Problem>>(
 params?: ListFavouriteCardsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavouriteCards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListFavouriteCards<TData = Awaited<ReturnType<typeof listFavouriteCards>>, TError = ErrorType<Problem | Problem>>(
 params?: ListFavouriteCardsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFavouriteCards>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListFavouriteCardsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const updateFavourite = (
    id: string,
    favouriteUpdateInput: FavouriteUpdateInput,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Favourite>(
      {url: `/favourites/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: favouriteUpdateInput
    },
      options);
    }
  


export const getUpdateFavouriteMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateFavourite>>, TError,{id: string;data: FavouriteUpdateInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateFavourite>>, TError,{id: string;data: FavouriteUpdateInput}, TContext> => {

const mutationKey = ['updateFavourite'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateFavourite>>, {id: string;data: FavouriteUpdateInput}> = (props) => {
          const {id,data} = props ?? {};

          return  updateFavourite(id,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UpdateFavouriteMutationResult = NonNullable<Awaited<ReturnType<typeof updateFavourite>>>
    export type UpdateFavouriteMutationBody = FavouriteUpdateInput
    export type UpdateFavouriteMutationError = ErrorType<Problem | Problem>

    export const useUpdateFavourite = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateFavourite>>, TError,{id: string;data: FavouriteUpdateInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateFavourite>>,
        TError,
        {id: string;data: FavouriteUpdateInput},
        TContext
      > => {

      const mutationOptions = getUpdateFavouriteMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const deleteFavourite = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/favourites/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }
  


export const getDeleteFavouriteMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteFavourite>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteFavourite>>, TError,{id: string}, TContext> => {

const mutationKey = ['deleteFavourite'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteFavourite>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  deleteFavourite(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type DeleteFavouriteMutationResult = NonNullable<Awaited<ReturnType<typeof deleteFavourite>>>
    
    export type DeleteFavouriteMutationError = ErrorType<Problem | Problem>

    export const useDeleteFavourite = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteFavourite>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteFavourite>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getDeleteFavouriteMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listProducts = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ProductList>(
      {url: `/products`, method: 'GET', signal
    },
      options);
    }
  



export const getListProductsQueryKey = () => {
    return [
    `/products`
    ] as const;
    }

    
export const getListProductsQueryOptions = <TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListProductsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listProducts>>> = ({ signal }) => listProducts(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListProductsQueryResult = NonNullable<Awaited<ReturnType<typeof listProducts>>>
export type ListProductsQueryError = ErrorType<Problem | Problem>


export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProducts>>,
          TError,
          Awaited<ReturnType<typeof listProducts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProducts>>,
          TError,
          Awaited<ReturnType<typeof listProducts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListProductsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listTariffs = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<TariffList>(
      {url: `/tariffs`, method: 'GET', signal
    },
      options);
    }
  



export const getListTariffsQueryKey = () => {
    return [
    `/tariffs`
    ] as const;
    }

    
export const getListTariffsQueryOptions = <TData = Awaited<ReturnType<typeof listTariffs>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTariffs>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListTariffsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listTariffs>>> = ({ signal }) => listTariffs(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listTariffs>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListTariffsQueryResult = NonNullable<Awaited<ReturnType<typeof listTariffs>>>
export type ListTariffsQueryError = ErrorType<Problem | Problem>


export function useListTariffs<TData = Awaited<ReturnType<typeof listTariffs>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTariffs>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTariffs>>,
          TError,
          Awaited<ReturnType<typeof listTariffs>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListTariffs<TData = Awaited<ReturnType<typeof listTariffs>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTariffs>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listTariffs>>,
          TError,
          Awaited<ReturnType<typeof listTariffs>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListTariffs<TData = Awaited<ReturnType<typeof listTariffs>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTariffs>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListTariffs<TData = Awaited<ReturnType<typeof listTariffs>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listTariffs>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListTariffsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const startCardSetup = (
    cardSetupRequestInput: CardSetupRequestInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<CardSetupLink>(
      {url: `/payment-methods/setups`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cardSetupRequestInput, signal
    },
      options);
    }
  


export const getStartCardSetupMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof startCardSetup>>, TError,{data: CardSetupRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof startCardSetup>>, TError,{data: CardSetupRequestInput}, TContext> => {

const mutationKey = ['startCardSetup'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof startCardSetup>>, {data: CardSetupRequestInput}> = (props) => {
          const {data} = props ?? {};

          return  startCardSetup(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type StartCardSetupMutationResult = NonNullable<Awaited<ReturnType<typeof startCardSetup>>>
    export type StartCardSetupMutationBody = CardSetupRequestInput
    export type StartCardSetupMutationError = ErrorType<Problem | Problem>

    export const useStartCardSetup = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof startCardSetup>>, TError,{data: CardSetupRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof startCardSetup>>,
        TError,
        {data: CardSetupRequestInput},
        TContext
      > => {

      const mutationOptions = getStartCardSetupMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const confirmCardSetup = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<CardSetup>(
      {url: `/payment-methods/setups/${encodeURIComponent(String(id))}/confirmation`, method: 'POST', signal
    },
      options);
    }
  


export const getConfirmCardSetupMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmCardSetup>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof confirmCardSetup>>, TError,{id: string}, TContext> => {

const mutationKey = ['confirmCardSetup'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof confirmCardSetup>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  confirmCardSetup(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ConfirmCardSetupMutationResult = NonNullable<Awaited<ReturnType<typeof confirmCardSetup>>>
    
    export type ConfirmCardSetupMutationError = ErrorType<Problem | Problem>

    export const useConfirmCardSetup = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmCardSetup>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof confirmCardSetup>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getConfirmCardSetupMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listPaymentMethods = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<PaymentMethodList>(
      {url: `/payment-methods`, method: 'GET', signal
    },
      options);
    }
  



export const getListPaymentMethodsQueryKey = () => {
    return [
    `/payment-methods`
    ] as const;
    }

    
export const getListPaymentMethodsQueryOptions = <TData = Awaited<ReturnType<typeof listPaymentMethods>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPaymentMethods>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPaymentMethodsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPaymentMethods>>> = ({ signal }) => listPaymentMethods(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPaymentMethods>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListPaymentMethodsQueryResult = NonNullable<Awaited<ReturnType<typeof listPaymentMethods>>>
export type ListPaymentMethodsQueryError = ErrorType<Problem | Problem>


export function useListPaymentMethods<TData = Awaited<ReturnType<typeof listPaymentMethods>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPaymentMethods>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPaymentMethods>>,
          TError,
          Awaited<ReturnType<typeof listPaymentMethods>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListPaymentMethods<TData = Awaited<ReturnType<typeof listPaymentMethods>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPaymentMethods>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPaymentMethods>>,
          TError,
          Awaited<ReturnType<typeof listPaymentMethods>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListPaymentMethods<TData = Awaited<ReturnType<typeof listPaymentMethods>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPaymentMethods>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListPaymentMethods<TData = Awaited<ReturnType<typeof listPaymentMethods>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPaymentMethods>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListPaymentMethodsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const setDefaultPaymentMethod = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<PaymentMethodList>(
      {url: `/payment-methods/${encodeURIComponent(String(id))}/default`, method: 'PUT'
    },
      options);
    }
  


export const getSetDefaultPaymentMethodMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setDefaultPaymentMethod>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setDefaultPaymentMethod>>, TError,{id: string}, TContext> => {

const mutationKey = ['setDefaultPaymentMethod'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setDefaultPaymentMethod>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  setDefaultPaymentMethod(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SetDefaultPaymentMethodMutationResult = NonNullable<Awaited<ReturnType<typeof setDefaultPaymentMethod>>>
    
    export type SetDefaultPaymentMethodMutationError = ErrorType<Problem | Problem>

    export const useSetDefaultPaymentMethod = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setDefaultPaymentMethod>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setDefaultPaymentMethod>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getSetDefaultPaymentMethodMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const removePaymentMethod = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<PaymentMethodList>(
      {url: `/payment-methods/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }
  


export const getRemovePaymentMethodMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removePaymentMethod>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof removePaymentMethod>>, TError,{id: string}, TContext> => {

const mutationKey = ['removePaymentMethod'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof removePaymentMethod>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  removePaymentMethod(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RemovePaymentMethodMutationResult = NonNullable<Awaited<ReturnType<typeof removePaymentMethod>>>
    
    export type RemovePaymentMethodMutationError = ErrorType<Problem | Problem>

    export const useRemovePaymentMethod = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof removePaymentMethod>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof removePaymentMethod>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getRemovePaymentMethodMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const setPostpaidConsent = (
    postpaidConsentInput: PostpaidConsentInput,
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<PaymentMethodList>(
      {url: `/postpaid-consent`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: postpaidConsentInput
    },
      options);
    }
  


export const getSetPostpaidConsentMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPostpaidConsent>>, TError,{data: PostpaidConsentInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof setPostpaidConsent>>, TError,{data: PostpaidConsentInput}, TContext> => {

const mutationKey = ['setPostpaidConsent'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setPostpaidConsent>>, {data: PostpaidConsentInput}> = (props) => {
          const {data} = props ?? {};

          return  setPostpaidConsent(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SetPostpaidConsentMutationResult = NonNullable<Awaited<ReturnType<typeof setPostpaidConsent>>>
    export type SetPostpaidConsentMutationBody = PostpaidConsentInput
    export type SetPostpaidConsentMutationError = ErrorType<Problem | Problem>

    export const useSetPostpaidConsent = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPostpaidConsent>>, TError,{data: PostpaidConsentInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setPostpaidConsent>>,
        TError,
        {data: PostpaidConsentInput},
        TContext
      > => {

      const mutationOptions = getSetPostpaidConsentMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getBillingSummary = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<BillingSummary>(
      {url: `/billing`, method: 'GET', signal
    },
      options);
    }
  



export const getGetBillingSummaryQueryKey = () => {
    return [
    `/billing`
    ] as const;
    }

    
export const getGetBillingSummaryQueryOptions = <TData = Awaited<ReturnType<typeof getBillingSummary>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBillingSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetBillingSummaryQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getBillingSummary>>> = ({ signal }) => getBillingSummary(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getBillingSummary>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetBillingSummaryQueryResult = NonNullable<Awaited<ReturnType<typeof getBillingSummary>>>
export type GetBillingSummaryQueryError = ErrorType<Problem | Problem>


export function useGetBillingSummary<TData = Awaited<ReturnType<typeof getBillingSummary>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBillingSummary>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBillingSummary>>,
          TError,
          Awaited<ReturnType<typeof getBillingSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetBillingSummary<TData = Awaited<ReturnType<typeof getBillingSummary>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBillingSummary>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBillingSummary>>,
          TError,
          Awaited<ReturnType<typeof getBillingSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetBillingSummary<TData = Awaited<ReturnType<typeof getBillingSummary>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBillingSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetBillingSummary<TData = Awaited<ReturnType<typeof getBillingSummary>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBillingSummary>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetBillingSummaryQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const payBalance = (
    balancePaymentRequestInput: BalancePaymentRequestInput,
    headers: PayBalanceHeaders,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Payment | Payment>(
      {url: `/payments`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: balancePaymentRequestInput, signal
    },
      options);
    }
  


export const getPayBalanceMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof payBalance>>, TError,{data: BalancePaymentRequestInput;headers: PayBalanceHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof payBalance>>, TError,{data: BalancePaymentRequestInput;headers: PayBalanceHeaders}, TContext> => {

const mutationKey = ['payBalance'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof payBalance>>, {data: BalancePaymentRequestInput;headers: PayBalanceHeaders}> = (props) => {
          const {data,headers} = props ?? {};

          return  payBalance(data,headers,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type PayBalanceMutationResult = NonNullable<Awaited<ReturnType<typeof payBalance>>>
    export type PayBalanceMutationBody = BalancePaymentRequestInput
    export type PayBalanceMutationError = ErrorType<Problem | Problem>

    export const usePayBalance = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof payBalance>>, TError,{data: BalancePaymentRequestInput;headers: PayBalanceHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof payBalance>>,
        TError,
        {data: BalancePaymentRequestInput;headers: PayBalanceHeaders},
        TContext
      > => {

      const mutationOptions = getPayBalanceMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getPaymentByKey = (
    idempotencyKey: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Payment>(
      {url: `/payments/by-key/${encodeURIComponent(String(idempotencyKey))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetPaymentByKeyQueryKey = (idempotencyKey?: string,) => {
    return [
    `/payments/by-key/${idempotencyKey}`
    ] as const;
    }

    
export const getGetPaymentByKeyQueryOptions = <TData = Awaited<ReturnType<typeof getPaymentByKey>>, TError = ErrorType<Problem | Problem>>(idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPaymentByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPaymentByKeyQueryKey(idempotencyKey);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPaymentByKey>>> = ({ signal }) => getPaymentByKey(idempotencyKey, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(idempotencyKey), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPaymentByKey>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetPaymentByKeyQueryResult = NonNullable<Awaited<ReturnType<typeof getPaymentByKey>>>
export type GetPaymentByKeyQueryError = ErrorType<Problem | Problem>


export function useGetPaymentByKey<TData = Awaited<ReturnType<typeof getPaymentByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPaymentByKey>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPaymentByKey>>,
          TError,
          Awaited<ReturnType<typeof getPaymentByKey>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPaymentByKey<TData = Awaited<ReturnType<typeof getPaymentByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPaymentByKey>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPaymentByKey>>,
          TError,
          Awaited<ReturnType<typeof getPaymentByKey>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPaymentByKey<TData = Awaited<ReturnType<typeof getPaymentByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPaymentByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetPaymentByKey<TData = Awaited<ReturnType<typeof getPaymentByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPaymentByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetPaymentByKeyQueryOptions(idempotencyKey,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const purchaseTickets = (
    purchaseRequestInput: PurchaseRequestInput,
    headers: PurchaseTicketsHeaders,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Purchase | Purchase>(
      {url: `/tickets`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: purchaseRequestInput, signal
    },
      options);
    }
  


export const getPurchaseTicketsMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof purchaseTickets>>, TError,{data: PurchaseRequestInput;headers: PurchaseTicketsHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof purchaseTickets>>, TError,{data: PurchaseRequestInput;headers: PurchaseTicketsHeaders}, TContext> => {

const mutationKey = ['purchaseTickets'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof purchaseTickets>>, {data: PurchaseRequestInput;headers: PurchaseTicketsHeaders}> = (props) => {
          const {data,headers} = props ?? {};

          return  purchaseTickets(data,headers,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type PurchaseTicketsMutationResult = NonNullable<Awaited<ReturnType<typeof purchaseTickets>>>
    export type PurchaseTicketsMutationBody = PurchaseRequestInput
    export type PurchaseTicketsMutationError = ErrorType<Problem | Problem>

    export const usePurchaseTickets = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof purchaseTickets>>, TError,{data: PurchaseRequestInput;headers: PurchaseTicketsHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof purchaseTickets>>,
        TError,
        {data: PurchaseRequestInput;headers: PurchaseTicketsHeaders},
        TContext
      > => {

      const mutationOptions = getPurchaseTicketsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getWallet = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Wallet>(
      {url: `/tickets`, method: 'GET', signal
    },
      options);
    }
  



export const getGetWalletQueryKey = () => {
    return [
    `/tickets`
    ] as const;
    }

    
export const getGetWalletQueryOptions = <TData = Awaited<ReturnType<typeof getWallet>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getWallet>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetWalletQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getWallet>>> = ({ signal }) => getWallet(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getWallet>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetWalletQueryResult = NonNullable<Awaited<ReturnType<typeof getWallet>>>
export type GetWalletQueryError = ErrorType<Problem | Problem>


export function useGetWallet<TData = Awaited<ReturnType<typeof getWallet>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getWallet>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getWallet>>,
          TError,
          Awaited<ReturnType<typeof getWallet>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetWallet<TData = Awaited<ReturnType<typeof getWallet>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getWallet>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getWallet>>,
          TError,
          Awaited<ReturnType<typeof getWallet>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetWallet<TData = Awaited<ReturnType<typeof getWallet>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getWallet>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetWallet<TData = Awaited<ReturnType<typeof getWallet>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getWallet>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetWalletQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getPurchaseByKey = (
    idempotencyKey: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Purchase>(
      {url: `/purchases/by-key/${encodeURIComponent(String(idempotencyKey))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetPurchaseByKeyQueryKey = (idempotencyKey?: string,) => {
    return [
    `/purchases/by-key/${idempotencyKey}`
    ] as const;
    }

    
export const getGetPurchaseByKeyQueryOptions = <TData = Awaited<ReturnType<typeof getPurchaseByKey>>, TError = ErrorType<Problem | Problem>>(idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPurchaseByKeyQueryKey(idempotencyKey);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPurchaseByKey>>> = ({ signal }) => getPurchaseByKey(idempotencyKey, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(idempotencyKey), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPurchaseByKey>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetPurchaseByKeyQueryResult = NonNullable<Awaited<ReturnType<typeof getPurchaseByKey>>>
export type GetPurchaseByKeyQueryError = ErrorType<Problem | Problem>


export function useGetPurchaseByKey<TData = Awaited<ReturnType<typeof getPurchaseByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseByKey>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPurchaseByKey>>,
          TError,
          Awaited<ReturnType<typeof getPurchaseByKey>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPurchaseByKey<TData = Awaited<ReturnType<typeof getPurchaseByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseByKey>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPurchaseByKey>>,
          TError,
          Awaited<ReturnType<typeof getPurchaseByKey>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetPurchaseByKey<TData = Awaited<ReturnType<typeof getPurchaseByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetPurchaseByKey<TData = Awaited<ReturnType<typeof getPurchaseByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPurchaseByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetPurchaseByKeyQueryOptions(idempotencyKey,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const uploadValidation = (
    id: string,
    validationInput: ValidationInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Ticket>(
      {url: `/tickets/${encodeURIComponent(String(id))}/validations`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: validationInput, signal
    },
      options);
    }
  


export const getUploadValidationMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadValidation>>, TError,{id: string;data: ValidationInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof uploadValidation>>, TError,{id: string;data: ValidationInput}, TContext> => {

const mutationKey = ['uploadValidation'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof uploadValidation>>, {id: string;data: ValidationInput}> = (props) => {
          const {id,data} = props ?? {};

          return  uploadValidation(id,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type UploadValidationMutationResult = NonNullable<Awaited<ReturnType<typeof uploadValidation>>>
    export type UploadValidationMutationBody = ValidationInput
    export type UploadValidationMutationError = ErrorType<Problem | Problem>

    export const useUploadValidation = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadValidation>>, TError,{id: string;data: ValidationInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof uploadValidation>>,
        TError,
        {id: string;data: ValidationInput},
        TContext
      > => {

      const mutationOptions = getUploadValidationMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const refundTicket = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Ticket>(
      {url: `/tickets/${encodeURIComponent(String(id))}/refund`, method: 'POST', signal
    },
      options);
    }
  


export const getRefundTicketMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refundTicket>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof refundTicket>>, TError,{id: string}, TContext> => {

const mutationKey = ['refundTicket'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof refundTicket>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  refundTicket(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RefundTicketMutationResult = NonNullable<Awaited<ReturnType<typeof refundTicket>>>
    
    export type RefundTicketMutationError = ErrorType<Problem | Problem>

    export const useRefundTicket = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refundTicket>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof refundTicket>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getRefundTicketMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const moveTickets = (
    
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<Wallet>(
      {url: `/ticket-device`, method: 'PUT'
    },
      options);
    }
  


export const getMoveTicketsMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof moveTickets>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof moveTickets>>, TError,void, TContext> => {

const mutationKey = ['moveTickets'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof moveTickets>>, void> = () => {
          

          return  moveTickets(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type MoveTicketsMutationResult = NonNullable<Awaited<ReturnType<typeof moveTickets>>>
    
    export type MoveTicketsMutationError = ErrorType<Problem | Problem>

    export const useMoveTickets = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof moveTickets>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof moveTickets>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getMoveTicketsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const releaseTickets = (
    
 options?: SecondParameter<typeof sendRequest>,) => {
      
      
      return sendRequest<void>(
      {url: `/ticket-device`, method: 'DELETE'
    },
      options);
    }
  


export const getReleaseTicketsMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof releaseTickets>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof releaseTickets>>, TError,void, TContext> => {

const mutationKey = ['releaseTickets'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof releaseTickets>>, void> = () => {
          

          return  releaseTickets(requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ReleaseTicketsMutationResult = NonNullable<Awaited<ReturnType<typeof releaseTickets>>>
    
    export type ReleaseTicketsMutationError = ErrorType<Problem | Problem>

    export const useReleaseTickets = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof releaseTickets>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof releaseTickets>>,
        TError,
        void,
        TContext
      > => {

      const mutationOptions = getReleaseTicketsMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const findOffers = (
    offerRequestInput: OfferRequestInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<OfferList>(
      {url: `/offers`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerRequestInput, signal
    },
      options);
    }
  


export const getFindOffersMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof findOffers>>, TError,{data: OfferRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof findOffers>>, TError,{data: OfferRequestInput}, TContext> => {

const mutationKey = ['findOffers'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof findOffers>>, {data: OfferRequestInput}> = (props) => {
          const {data} = props ?? {};

          return  findOffers(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type FindOffersMutationResult = NonNullable<Awaited<ReturnType<typeof findOffers>>>
    export type FindOffersMutationBody = OfferRequestInput
    export type FindOffersMutationError = ErrorType<Problem | Problem>

    export const useFindOffers = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof findOffers>>, TError,{data: OfferRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof findOffers>>,
        TError,
        {data: OfferRequestInput},
        TContext
      > => {

      const mutationOptions = getFindOffersMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const createSession = (
    sessionRequestInput: SessionRequestInput,
    headers: CreateSessionHeaders,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession | MobilitySession>(
      {url: `/sessions`, method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      data: sessionRequestInput, signal
    },
      options);
    }
  


export const getCreateSessionMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createSession>>, TError,{data: SessionRequestInput;headers: CreateSessionHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createSession>>, TError,{data: SessionRequestInput;headers: CreateSessionHeaders}, TContext> => {

const mutationKey = ['createSession'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createSession>>, {data: SessionRequestInput;headers: CreateSessionHeaders}> = (props) => {
          const {data,headers} = props ?? {};

          return  createSession(data,headers,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreateSessionMutationResult = NonNullable<Awaited<ReturnType<typeof createSession>>>
    export type CreateSessionMutationBody = SessionRequestInput
    export type CreateSessionMutationError = ErrorType<Problem | Problem>

    export const useCreateSession = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createSession>>, TError,{data: SessionRequestInput;headers: CreateSessionHeaders}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createSession>>,
        TError,
        {data: SessionRequestInput;headers: CreateSessionHeaders},
        TContext
      > => {

      const mutationOptions = getCreateSessionMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listActiveSessions = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<SessionList>(
      {url: `/sessions`, method: 'GET', signal
    },
      options);
    }
  



export const getListActiveSessionsQueryKey = () => {
    return [
    `/sessions`
    ] as const;
    }

    
export const getListActiveSessionsQueryOptions = <TData = Awaited<ReturnType<typeof listActiveSessions>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listActiveSessions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListActiveSessionsQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listActiveSessions>>> = ({ signal }) => listActiveSessions(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listActiveSessions>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListActiveSessionsQueryResult = NonNullable<Awaited<ReturnType<typeof listActiveSessions>>>
export type ListActiveSessionsQueryError = ErrorType<Problem | Problem>


export function useListActiveSessions<TData = Awaited<ReturnType<typeof listActiveSessions>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listActiveSessions>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listActiveSessions>>,
          TError,
          Awaited<ReturnType<typeof listActiveSessions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListActiveSessions<TData = Awaited<ReturnType<typeof listActiveSessions>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listActiveSessions>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listActiveSessions>>,
          TError,
          Awaited<ReturnType<typeof listActiveSessions>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListActiveSessions<TData = Awaited<ReturnType<typeof listActiveSessions>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listActiveSessions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListActiveSessions<TData = Awaited<ReturnType<typeof listActiveSessions>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listActiveSessions>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListActiveSessionsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getSessionByKey = (
    idempotencyKey: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession>(
      {url: `/sessions/by-key/${encodeURIComponent(String(idempotencyKey))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetSessionByKeyQueryKey = (idempotencyKey?: string,) => {
    return [
    `/sessions/by-key/${idempotencyKey}`
    ] as const;
    }

    
export const getGetSessionByKeyQueryOptions = <TData = Awaited<ReturnType<typeof getSessionByKey>>, TError = ErrorType<Problem | Problem>>(idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSessionByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetSessionByKeyQueryKey(idempotencyKey);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getSessionByKey>>> = ({ signal }) => getSessionByKey(idempotencyKey, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(idempotencyKey), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getSessionByKey>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetSessionByKeyQueryResult = NonNullable<Awaited<ReturnType<typeof getSessionByKey>>>
export type GetSessionByKeyQueryError = ErrorType<Problem | Problem>


export function useGetSessionByKey<TData = Awaited<ReturnType<typeof getSessionByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSessionByKey>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSessionByKey>>,
          TError,
          Awaited<ReturnType<typeof getSessionByKey>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetSessionByKey<TData = Awaited<ReturnType<typeof getSessionByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSessionByKey>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSessionByKey>>,
          TError,
          Awaited<ReturnType<typeof getSessionByKey>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetSessionByKey<TData = Awaited<ReturnType<typeof getSessionByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSessionByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetSessionByKey<TData = Awaited<ReturnType<typeof getSessionByKey>>, TError = ErrorType<Problem | Problem>>(
 idempotencyKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSessionByKey>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetSessionByKeyQueryOptions(idempotencyKey,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getSession = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession>(
      {url: `/sessions/${encodeURIComponent(String(id))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetSessionQueryKey = (id?: string,) => {
    return [
    `/sessions/${id}`
    ] as const;
    }

    
export const getGetSessionQueryOptions = <TData = Awaited<ReturnType<typeof getSession>>, TError = ErrorType<Problem | Problem>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSession>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetSessionQueryKey(id);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getSession>>> = ({ signal }) => getSession(id, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getSession>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetSessionQueryResult = NonNullable<Awaited<ReturnType<typeof getSession>>>
export type GetSessionQueryError = ErrorType<Problem | Problem>


export function useGetSession<TData = Awaited<ReturnType<typeof getSession>>, TError = ErrorType<Problem | Problem>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSession>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSession>>,
          TError,
          Awaited<ReturnType<typeof getSession>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetSession<TData = Awaited<ReturnType<typeof getSession>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSession>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getSession>>,
          TError,
          Awaited<ReturnType<typeof getSession>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetSession<TData = Awaited<ReturnType<typeof getSession>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSession>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetSession<TData = Awaited<ReturnType<typeof getSession>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getSession>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetSessionQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const cancelSession = (
    id: string,
    sessionCancellationInput: SessionCancellationInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession>(
      {url: `/sessions/${encodeURIComponent(String(id))}/cancel`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sessionCancellationInput, signal
    },
      options);
    }
  


export const getCancelSessionMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelSession>>, TError,{id: string;data: SessionCancellationInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelSession>>, TError,{id: string;data: SessionCancellationInput}, TContext> => {

const mutationKey = ['cancelSession'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelSession>>, {id: string;data: SessionCancellationInput}> = (props) => {
          const {id,data} = props ?? {};

          return  cancelSession(id,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CancelSessionMutationResult = NonNullable<Awaited<ReturnType<typeof cancelSession>>>
    export type CancelSessionMutationBody = SessionCancellationInput
    export type CancelSessionMutationError = ErrorType<Problem | Problem>

    export const useCancelSession = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelSession>>, TError,{id: string;data: SessionCancellationInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelSession>>,
        TError,
        {id: string;data: SessionCancellationInput},
        TContext
      > => {

      const mutationOptions = getCancelSessionMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const pickUpCar = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession>(
      {url: `/sessions/${encodeURIComponent(String(id))}/pick-up`, method: 'POST', signal
    },
      options);
    }
  


export const getPickUpCarMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof pickUpCar>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof pickUpCar>>, TError,{id: string}, TContext> => {

const mutationKey = ['pickUpCar'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof pickUpCar>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  pickUpCar(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type PickUpCarMutationResult = NonNullable<Awaited<ReturnType<typeof pickUpCar>>>
    
    export type PickUpCarMutationError = ErrorType<Problem | Problem>

    export const usePickUpCar = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof pickUpCar>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof pickUpCar>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getPickUpCarMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const returnCar = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession>(
      {url: `/sessions/${encodeURIComponent(String(id))}/return`, method: 'POST', signal
    },
      options);
    }
  


export const getReturnCarMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof returnCar>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof returnCar>>, TError,{id: string}, TContext> => {

const mutationKey = ['returnCar'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof returnCar>>, {id: string}> = (props) => {
          const {id} = props ?? {};

          return  returnCar(id,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ReturnCarMutationResult = NonNullable<Awaited<ReturnType<typeof returnCar>>>
    
    export type ReturnCarMutationError = ErrorType<Problem | Problem>

    export const useReturnCar = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof returnCar>>, TError,{id: string}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof returnCar>>,
        TError,
        {id: string},
        TContext
      > => {

      const mutationOptions = getReturnCarMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const reportBikeReturn = (
    id: string,
    bikeReturnReportInput: BikeReturnReportInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession>(
      {url: `/sessions/${encodeURIComponent(String(id))}/report-return`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: bikeReturnReportInput, signal
    },
      options);
    }
  


export const getReportBikeReturnMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportBikeReturn>>, TError,{id: string;data: BikeReturnReportInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof reportBikeReturn>>, TError,{id: string;data: BikeReturnReportInput}, TContext> => {

const mutationKey = ['reportBikeReturn'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof reportBikeReturn>>, {id: string;data: BikeReturnReportInput}> = (props) => {
          const {id,data} = props ?? {};

          return  reportBikeReturn(id,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ReportBikeReturnMutationResult = NonNullable<Awaited<ReturnType<typeof reportBikeReturn>>>
    export type ReportBikeReturnMutationBody = BikeReturnReportInput
    export type ReportBikeReturnMutationError = ErrorType<Problem | Problem>

    export const useReportBikeReturn = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportBikeReturn>>, TError,{id: string;data: BikeReturnReportInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof reportBikeReturn>>,
        TError,
        {id: string;data: BikeReturnReportInput},
        TContext
      > => {

      const mutationOptions = getReportBikeReturnMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const getExtensionQuote = (
    id: string,
    params: GetExtensionQuoteParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ExtensionQuote>(
      {url: `/sessions/${encodeURIComponent(String(id))}/extension-quote`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getGetExtensionQuoteQueryKey = (id?: string,
    params?: GetExtensionQuoteParams,) => {
    return [
    `/sessions/${id}/extension-quote`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetExtensionQuoteQueryOptions = <TData = Awaited<ReturnType<typeof getExtensionQuote>>, TError = ErrorType<Problem | Problem>>(id: string,
    params: GetExtensionQuoteParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExtensionQuote>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetExtensionQuoteQueryKey(id,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getExtensionQuote>>> = ({ signal }) => getExtensionQuote(id,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getExtensionQuote>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetExtensionQuoteQueryResult = NonNullable<Awaited<ReturnType<typeof getExtensionQuote>>>
export type GetExtensionQuoteQueryError = ErrorType<Problem | Problem>


export function useGetExtensionQuote<TData = Awaited<ReturnType<typeof getExtensionQuote>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: GetExtensionQuoteParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExtensionQuote>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExtensionQuote>>,
          TError,
          Awaited<ReturnType<typeof getExtensionQuote>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetExtensionQuote<TData = Awaited<ReturnType<typeof getExtensionQuote>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: GetExtensionQuoteParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExtensionQuote>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getExtensionQuote>>,
          TError,
          Awaited<ReturnType<typeof getExtensionQuote>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetExtensionQuote<TData = Awaited<ReturnType<typeof getExtensionQuote>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: GetExtensionQuoteParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExtensionQuote>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetExtensionQuote<TData = Awaited<ReturnType<typeof getExtensionQuote>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: GetExtensionQuoteParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getExtensionQuote>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetExtensionQuoteQueryOptions(id,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const extendCarBooking = (
    id: string,
    sessionExtensionInput: SessionExtensionInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<MobilitySession>(
      {url: `/sessions/${encodeURIComponent(String(id))}/extend`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sessionExtensionInput, signal
    },
      options);
    }
  


export const getExtendCarBookingMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof extendCarBooking>>, TError,{id: string;data: SessionExtensionInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof extendCarBooking>>, TError,{id: string;data: SessionExtensionInput}, TContext> => {

const mutationKey = ['extendCarBooking'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof extendCarBooking>>, {id: string;data: SessionExtensionInput}> = (props) => {
          const {id,data} = props ?? {};

          return  extendCarBooking(id,data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type ExtendCarBookingMutationResult = NonNullable<Awaited<ReturnType<typeof extendCarBooking>>>
    export type ExtendCarBookingMutationBody = SessionExtensionInput
    export type ExtendCarBookingMutationError = ErrorType<Problem | Problem>

    export const useExtendCarBooking = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof extendCarBooking>>, TError,{id: string;data: SessionExtensionInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof extendCarBooking>>,
        TError,
        {id: string;data: SessionExtensionInput},
        TContext
      > => {

      const mutationOptions = getExtendCarBookingMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listHistory = (
    params?: ListHistoryParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<HistoryPage>(
      {url: `/statement-lines`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListHistoryQueryKey = (params?: ListHistoryParams,) => {
    return [
    `/statement-lines`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListHistoryQueryOptions = <TData = Awaited<ReturnType<typeof listHistory>>, TError = ErrorType<Problem | Problem>>(params?: ListHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListHistoryQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listHistory>>> = ({ signal }) => listHistory(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listHistory>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListHistoryQueryResult = NonNullable<Awaited<ReturnType<typeof listHistory>>>
export type ListHistoryQueryError = ErrorType<Problem | Problem>


export function useListHistory<TData = Awaited<ReturnType<typeof listHistory>>, TError = ErrorType<Problem | Problem>>(
 params: undefined |  ListHistoryParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHistory>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listHistory>>,
          TError,
          Awaited<ReturnType<typeof listHistory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListHistory<TData = Awaited<ReturnType<typeof listHistory>>, TError = ErrorType<Problem | Problem>>(
 params?: ListHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHistory>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listHistory>>,
          TError,
          Awaited<ReturnType<typeof listHistory>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListHistory<TData = Awaited<ReturnType<typeof listHistory>>, TError = ErrorType<Problem | Problem>>(
 params?: ListHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListHistory<TData = Awaited<ReturnType<typeof listHistory>>, TError = ErrorType<Problem | Problem>>(
 params?: ListHistoryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHistory>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListHistoryQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getReceipt = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Receipt>(
      {url: `/statement-lines/${encodeURIComponent(String(id))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetReceiptQueryKey = (id?: string,) => {
    return [
    `/statement-lines/${id}`
    ] as const;
    }

    
export const getGetReceiptQueryOptions = <TData = Awaited<ReturnType<typeof getReceipt>>, TError = ErrorType<Problem | Problem>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReceipt>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetReceiptQueryKey(id);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getReceipt>>> = ({ signal }) => getReceipt(id, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getReceipt>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetReceiptQueryResult = NonNullable<Awaited<ReturnType<typeof getReceipt>>>
export type GetReceiptQueryError = ErrorType<Problem | Problem>


export function useGetReceipt<TData = Awaited<ReturnType<typeof getReceipt>>, TError = ErrorType<Problem | Problem>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReceipt>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReceipt>>,
          TError,
          Awaited<ReturnType<typeof getReceipt>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReceipt<TData = Awaited<ReturnType<typeof getReceipt>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReceipt>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReceipt>>,
          TError,
          Awaited<ReturnType<typeof getReceipt>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReceipt<TData = Awaited<ReturnType<typeof getReceipt>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReceipt>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetReceipt<TData = Awaited<ReturnType<typeof getReceipt>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReceipt>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetReceiptQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const listStatements = (
    params?: ListStatementsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<StatementPage>(
      {url: `/statements`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListStatementsQueryKey = (params?: ListStatementsParams,) => {
    return [
    `/statements`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListStatementsQueryOptions = <TData = Awaited<ReturnType<typeof listStatements>>, TError = ErrorType<Problem | Problem>>(params?: ListStatementsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStatements>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListStatementsQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listStatements>>> = ({ signal }) => listStatements(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listStatements>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListStatementsQueryResult = NonNullable<Awaited<ReturnType<typeof listStatements>>>
export type ListStatementsQueryError = ErrorType<Problem | Problem>


export function useListStatements<TData = Awaited<ReturnType<typeof listStatements>>, TError = ErrorType<Problem | Problem>>(
 params: undefined |  ListStatementsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStatements>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listStatements>>,
          TError,
          Awaited<ReturnType<typeof listStatements>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListStatements<TData = Awaited<ReturnType<typeof listStatements>>, TError = ErrorType<Problem | Problem>>(
 params?: ListStatementsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStatements>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listStatements>>,
          TError,
          Awaited<ReturnType<typeof listStatements>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListStatements<TData = Awaited<ReturnType<typeof listStatements>>, TError = ErrorType<Problem | Problem>>(
 params?: ListStatementsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStatements>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListStatements<TData = Awaited<ReturnType<typeof listStatements>>, TError = ErrorType<Problem | Problem>>(
 params?: ListStatementsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStatements>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListStatementsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getStatement = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<StatementDetail>(
      {url: `/statements/${encodeURIComponent(String(id))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetStatementQueryKey = (id?: string,) => {
    return [
    `/statements/${id}`
    ] as const;
    }

    
export const getGetStatementQueryOptions = <TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<Problem | Problem>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetStatementQueryKey(id);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getStatement>>> = ({ signal }) => getStatement(id, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetStatementQueryResult = NonNullable<Awaited<ReturnType<typeof getStatement>>>
export type GetStatementQueryError = ErrorType<Problem | Problem>


export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<Problem | Problem>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStatement>>,
          TError,
          Awaited<ReturnType<typeof getStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStatement>>,
          TError,
          Awaited<ReturnType<typeof getStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetStatement<TData = Awaited<ReturnType<typeof getStatement>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatement>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetStatementQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getStatementPdf = (
    id: string,
    params?: GetStatementPdfParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Blob>(
      {url: `/statements/${encodeURIComponent(String(id))}/pdf`, method: 'GET',
        params,
        responseType: 'blob', signal
    },
      options);
    }
  



export const getGetStatementPdfQueryKey = (id?: string,
    params?: GetStatementPdfParams,) => {
    return [
    `/statements/${id}/pdf`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getGetStatementPdfQueryOptions = <TData = Awaited<ReturnType<typeof getStatementPdf>>, TError = ErrorType<Problem | Problem>>(id: string,
    params?: GetStatementPdfParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatementPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetStatementPdfQueryKey(id,params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getStatementPdf>>> = ({ signal }) => getStatementPdf(id,params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getStatementPdf>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetStatementPdfQueryResult = NonNullable<Awaited<ReturnType<typeof getStatementPdf>>>
export type GetStatementPdfQueryError = ErrorType<Problem | Problem>


export function useGetStatementPdf<TData = Awaited<ReturnType<typeof getStatementPdf>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params: undefined |  GetStatementPdfParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatementPdf>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStatementPdf>>,
          TError,
          Awaited<ReturnType<typeof getStatementPdf>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStatementPdf<TData = Awaited<ReturnType<typeof getStatementPdf>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: GetStatementPdfParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatementPdf>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getStatementPdf>>,
          TError,
          Awaited<ReturnType<typeof getStatementPdf>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetStatementPdf<TData = Awaited<ReturnType<typeof getStatementPdf>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: GetStatementPdfParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatementPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetStatementPdf<TData = Awaited<ReturnType<typeof getStatementPdf>>, TError = ErrorType<Problem | Problem>>(
 id: string,
    params?: GetStatementPdfParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getStatementPdf>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetStatementPdfQueryOptions(id,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const createReport = (
    reportRequestInput: ReportRequestInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ProblemReport>(
      {url: `/reports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reportRequestInput, signal
    },
      options);
    }
  


export const getCreateReportMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createReport>>, TError,{data: ReportRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createReport>>, TError,{data: ReportRequestInput}, TContext> => {

const mutationKey = ['createReport'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createReport>>, {data: ReportRequestInput}> = (props) => {
          const {data} = props ?? {};

          return  createReport(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type CreateReportMutationResult = NonNullable<Awaited<ReturnType<typeof createReport>>>
    export type CreateReportMutationBody = ReportRequestInput
    export type CreateReportMutationError = ErrorType<Problem | Problem>

    export const useCreateReport = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createReport>>, TError,{data: ReportRequestInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createReport>>,
        TError,
        {data: ReportRequestInput},
        TContext
      > => {

      const mutationOptions = getCreateReportMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const listReports = (
    params?: ListReportsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ReportPage>(
      {url: `/reports`, method: 'GET',
        params, signal
    },
      options);
    }
  



export const getListReportsQueryKey = (params?: ListReportsParams,) => {
    return [
    `/reports`, ...(params ? [params]: [])
    ] as const;
    }

    
export const getListReportsQueryOptions = <TData = Awaited<ReturnType<typeof listReports>>, TError = ErrorType<Problem | Problem>>(params?: ListReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReports>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListReportsQueryKey(params);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof listReports>>> = ({ signal }) => listReports(params, requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listReports>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListReportsQueryResult = NonNullable<Awaited<ReturnType<typeof listReports>>>
export type ListReportsQueryError = ErrorType<Problem | Problem>


export function useListReports<TData = Awaited<ReturnType<typeof listReports>>, TError = ErrorType<Problem | Problem>>(
 params: undefined |  ListReportsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReports>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReports>>,
          TError,
          Awaited<ReturnType<typeof listReports>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListReports<TData = Awaited<ReturnType<typeof listReports>>, TError = ErrorType<Problem | Problem>>(
 params?: ListReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReports>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReports>>,
          TError,
          Awaited<ReturnType<typeof listReports>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useListReports<TData = Awaited<ReturnType<typeof listReports>>, TError = ErrorType<Problem | Problem>>(
 params?: ListReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReports>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useListReports<TData = Awaited<ReturnType<typeof listReports>>, TError = ErrorType<Problem | Problem>>(
 params?: ListReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReports>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListReportsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getReport = (
    id: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<ProblemReport>(
      {url: `/reports/${encodeURIComponent(String(id))}`, method: 'GET', signal
    },
      options);
    }
  



export const getGetReportQueryKey = (id?: string,) => {
    return [
    `/reports/${id}`
    ] as const;
    }

    
export const getGetReportQueryOptions = <TData = Awaited<ReturnType<typeof getReport>>, TError = ErrorType<Problem | Problem>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetReportQueryKey(id);

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getReport>>> = ({ signal }) => getReport(id, requestOptions, signal);

      

      

   return  { queryKey, queryFn, enabled: !!(id), ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getReport>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetReportQueryResult = NonNullable<Awaited<ReturnType<typeof getReport>>>
export type GetReportQueryError = ErrorType<Problem | Problem>


export function useGetReport<TData = Awaited<ReturnType<typeof getReport>>, TError = ErrorType<Problem | Problem>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReport>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReport>>,
          TError,
          Awaited<ReturnType<typeof getReport>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReport<TData = Awaited<ReturnType<typeof getReport>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReport>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReport>>,
          TError,
          Awaited<ReturnType<typeof getReport>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReport<TData = Awaited<ReturnType<typeof getReport>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetReport<TData = Awaited<ReturnType<typeof getReport>>, TError = ErrorType<Problem | Problem>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReport>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetReportQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




