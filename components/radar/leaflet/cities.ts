import type { Position } from '@/core/places';

export interface NamedSpot extends Position {
  name: string;
}

/** Name, latitude and longitude: the largest cities, then towns that give bearings far from them. */
const LIST = `
  New York 40.71 -74.01; Los Angeles 34.05 -118.24; Chicago 41.88 -87.63; Houston 29.76 -95.37;
  Phoenix 33.45 -112.07; Philadelphia 39.95 -75.17; Dallas 32.78 -96.8; Washington 38.9 -77.04;
  Miami 25.77 -80.19; Atlanta 33.75 -84.39; Boston 42.36 -71.06; San Francisco 37.77 -122.42;
  Seattle 47.61 -122.33; Denver 39.74 -104.99; Detroit 42.33 -83.05; Minneapolis 44.98 -93.27;
  San Diego 32.72 -117.16; San Antonio 29.42 -98.49; Tampa 27.95 -82.46; St. Louis 38.63 -90.2;
  Baltimore 39.29 -76.61; Charlotte 35.23 -80.84; Orlando 28.54 -81.38; Portland 45.52 -122.68;
  Pittsburgh 40.44 -80; Austin 30.27 -97.74; Sacramento 38.58 -121.49; Las Vegas 36.17 -115.14;
  Kansas City 39.1 -94.58; Columbus 39.96 -83; Indianapolis 39.77 -86.16; Cleveland 41.5 -81.69;
  Cincinnati 39.1 -84.51; Nashville 36.16 -86.78; Jacksonville 30.33 -81.66;
  Milwaukee 43.04 -87.91; Oklahoma City 35.47 -97.52; Raleigh 35.78 -78.64; Memphis 35.15 -90.05;
  Richmond 37.54 -77.44; Louisville 38.25 -85.76; New Orleans 29.95 -90.07;
  Salt Lake City 40.76 -111.89; Albuquerque 35.08 -106.65; Anchorage 61.22 -149.9;
  Honolulu 21.31 -157.86; San Juan 18.47 -66.11; Hagåtña 13.48 144.75; San Jose 37.34 -121.89;
  Fort Worth 32.75 -97.33; El Paso 31.76 -106.49; Tucson 32.22 -110.97; Fresno 36.74 -119.79;
  Omaha 41.26 -95.94; Tulsa 36.15 -95.99; Wichita 37.69 -97.34; Buffalo 42.89 -78.88;
  Birmingham 33.52 -86.81; Hartford 41.76 -72.68; Providence 41.82 -71.41; Norfolk 36.85 -76.29;
  Boise 43.62 -116.2; Spokane 47.66 -117.43; Des Moines 41.59 -93.62; Little Rock 34.75 -92.29;
  Jackson 32.3 -90.18; Reno 39.53 -119.81; Billings 45.78 -108.5; Fargo 46.88 -96.79;
  Sioux Falls 43.55 -96.73; Albany 42.65 -73.76; Rochester 43.16 -77.61; Syracuse 43.05 -76.15;
  Portland 43.66 -70.26; Burlington 44.48 -73.21; Manchester 42.99 -71.46;
  Harrisburg 40.27 -76.88; Charleston 32.78 -79.93; Charleston 38.35 -81.63; Columbia 34 -81.03;
  Knoxville 35.96 -83.92; Chattanooga 35.05 -85.31; Lexington 38.04 -84.5;
  Greensboro 36.07 -79.79; Savannah 32.08 -81.09; Tallahassee 30.44 -84.28;
  Montgomery 32.37 -86.3; Mobile 30.69 -88.04; Huntsville 34.73 -86.59; Baton Rouge 30.45 -91.19;
  Shreveport 32.53 -93.75; Corpus Christi 27.8 -97.4; Lubbock 33.58 -101.86;
  Amarillo 35.22 -101.83; Laredo 27.51 -99.51; Madison 43.07 -89.4; Grand Rapids 42.96 -85.67;
  Toledo 41.65 -83.54; Fort Wayne 41.08 -85.14; Lincoln 40.81 -96.7;
  Colorado Springs 38.83 -104.82; Bakersfield 35.37 -119.02; Eugene 44.05 -123.09;
  Cheyenne 41.14 -104.82; Bismarck 46.81 -100.78; Rapid City 44.08 -103.23;
  Springfield 37.21 -93.29; Springfield 39.8 -89.65; Fairbanks 64.84 -147.72; Juneau 58.3 -134.42;
  Bangor 44.8 -68.77; Caribou 46.86 -68.01; Scranton 41.41 -75.66; Erie 42.13 -80.09;
  State College 40.79 -77.86; Atlantic City 39.36 -74.42; Dover 39.16 -75.52;
  Roanoke 37.27 -79.94; Wilmington 34.23 -77.94; Asheville 35.6 -82.55; Greenville 34.85 -82.4;
  Augusta 33.47 -81.97; Macon 32.84 -83.63; Columbus 32.46 -84.99; Myrtle Beach 33.69 -78.89;
  Gainesville 29.65 -82.32; Fort Myers 26.64 -81.87; West Palm Beach 26.72 -80.05;
  Key West 24.56 -81.78; Pensacola 30.42 -87.22; Dothan 31.22 -85.39; Tupelo 34.26 -88.7;
  Hattiesburg 31.33 -89.29; Lake Charles 30.23 -93.22; Monroe 32.51 -92.12;
  Fort Smith 35.39 -94.4; Jonesboro 35.84 -90.7; Paducah 37.08 -88.6; Evansville 37.97 -87.57;
  Peoria 40.69 -89.59; Lansing 42.73 -84.56; Traverse City 44.76 -85.62; Marquette 46.54 -87.4;
  Green Bay 44.51 -88.02; La Crosse 43.8 -91.24; Wausau 44.96 -89.63; Duluth 46.79 -92.1;
  Bemidji 47.47 -94.88; Rochester 44.02 -92.47; Cedar Rapids 41.98 -91.67; Sioux City 42.5 -96.4;
  Columbia 38.95 -92.33; Topeka 39.05 -95.68; Salina 38.84 -97.61; Dodge City 37.75 -100.02;
  Goodland 39.35 -101.71; Grand Island 40.93 -98.34; North Platte 41.12 -100.77;
  Scottsbluff 41.87 -103.67; Valentine 42.87 -100.55; Pierre 44.37 -100.35; Aberdeen 45.46 -98.49;
  Grand Forks 47.93 -97.03; Minot 48.23 -101.3; Williston 48.15 -103.62; Lawton 34.61 -98.39;
  Woodward 36.43 -99.39; Wichita Falls 33.91 -98.49; Abilene 32.45 -99.73; Midland 32 -102.08;
  San Angelo 31.46 -100.44; Waco 31.55 -97.15; Tyler 32.35 -95.3; Del Rio 29.36 -100.9;
  Alpine 30.36 -103.66; Brownsville 25.9 -97.5; Santa Fe 35.69 -105.94; Roswell 33.39 -104.52;
  Farmington 36.73 -108.22; Las Cruces 32.31 -106.78; Fort Collins 40.59 -105.08;
  Pueblo 38.25 -104.61; Grand Junction 39.06 -108.55; Alamosa 37.47 -105.87; Vail 39.64 -106.37;
  Casper 42.85 -106.32; Rock Springs 41.59 -109.2; Sheridan 44.8 -106.96; Jackson 43.48 -110.76;
  Missoula 46.87 -113.99; Great Falls 47.5 -111.3; Helena 46.59 -112.04; Bozeman 45.68 -111.04;
  Kalispell 48.2 -114.31; Glasgow 48.2 -106.64; Miles City 46.41 -105.84;
  Idaho Falls 43.49 -112.03; Twin Falls 42.56 -114.46; Lewiston 46.42 -117.02;
  Provo 40.23 -111.66; Cedar City 37.68 -113.06; Moab 38.57 -109.55; Flagstaff 35.2 -111.65;
  Yuma 32.69 -114.62; Elko 40.83 -115.76; Ely 39.25 -114.89; Winnemucca 40.97 -117.74;
  Bishop 37.36 -118.4; Redding 40.59 -122.39; Eureka 40.8 -124.16; Salinas 36.68 -121.66;
  Santa Barbara 34.42 -119.7; Palm Springs 33.83 -116.55; Salem 44.94 -123.04;
  Medford 42.33 -122.87; Bend 44.06 -121.32; Burns 43.59 -119.05; Pendleton 45.67 -118.79;
  Yakima 46.6 -120.51; Olympia 47.04 -122.9; Bellingham 48.75 -122.48; Wasilla 61.58 -149.44;
  Kenai 60.55 -151.26; Homer 59.64 -151.55; Seward 60.1 -149.44; Valdez 61.13 -146.35;
  Talkeetna 62.32 -150.11; Kodiak 57.79 -152.41; Sitka 57.05 -135.33; Ketchikan 55.34 -131.65;
  Bethel 60.79 -161.76; Nome 64.5 -165.41; Kotzebue 66.9 -162.6; Utqiagvik 71.29 -156.79;
  Dillingham 59.04 -158.46; Unalaska 53.87 -166.54; Tok 63.34 -142.99; Hilo 19.72 -155.09;
  Kahului 20.89 -156.47; Lihue 21.98 -159.37; Kailua-Kona 19.64 -156; Kaunakakai 21.09 -157.02;
  Ponce 18.01 -66.61; Mayagüez 18.2 -67.14; Arecibo 18.47 -66.72; Charlotte Amalie 18.34 -64.93;
  Christiansted 17.75 -64.7; Saipan 15.21 145.75;
`;

export const CITIES: NamedSpot[] = [...LIST.matchAll(/(\S[^;]*) (\S+) (\S+);/g)].map(
  ([, name = '', lat, lon]) => ({ name, lat: Number(lat), lon: Number(lon) }),
);
