# Fish
salmon: { substitutes: [trout, arctic-char], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26036, gramsPerPiece: 170 }
salmon-fillet: { plural: salmon fillets, synonyms: [salmon filet], parent: salmon, substitutes: [arctic-char], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26036, gramsPerPiece: 170 }
salmon-steak: { plural: salmon steaks, synonyms: [salmon cutlet], parent: salmon, allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26036, gramsPerPiece: 225, refusePercent: 10 }
smoked-salmon: { synonyms: [lox], allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:26037, gramsPerCup: 136, gramsPerUnit: { slice: 20 } }
white-fish: { synonyms: [fish, whitefish, white fish fillet, fish fillet], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26043, gramsPerPiece: 170 }
cod: { synonyms: [cod fillet, cod loin], parent: white-fish, substitutes: [haddock, pollock, hake], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26043, gramsPerPiece: 170 }
haddock: { parent: white-fish, substitutes: [cod, pollock, hake], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26122, gramsPerPiece: 170 }
pollock: { synonyms: [pollack, coley], parent: white-fish, substitutes: [cod, haddock], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26006, gramsPerPiece: 140 }
hake: { parent: white-fish, substitutes: [cod, haddock], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26044, gramsPerPiece: 170 }
halibut: { synonyms: [halibut steak], parent: white-fish, substitutes: [cod], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26009, gramsPerPiece: 170 }
tilapia: { parent: white-fish, substitutes: [catfish, flounder], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:27019, gramsPerPiece: 116 }
catfish: { synonyms: [basa], parent: white-fish, substitutes: [tilapia], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: usda:15234, gramsPerPiece: 159 }
flounder: { synonyms: [plaice], parent: white-fish, substitutes: [sole, tilapia], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: usda:15028, gramsPerPiece: 130 }
sole: { synonyms: [Dover sole, lemon sole], parent: white-fish, substitutes: [flounder], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26058, gramsPerPiece: 120 }
sea-bass: { synonyms: [seabass, striped bass, bass], parent: white-fish, substitutes: [snapper], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26072, gramsPerPiece: 130 }
snapper: { synonyms: [red snapper], parent: white-fish, substitutes: [sea-bass], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26146, gramsPerPiece: 170 }
mahi-mahi: { name: mahi-mahi, synonyms: [mahimahi], parent: white-fish, substitutes: [halibut, snapper], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:25991, gramsPerPiece: 170 }
monkfish: { synonyms: [monkfish tail], parent: white-fish, allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26018, gramsPerPiece: 170 }
barramundi: { parent: white-fish, substitutes: [sea-bass], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:27025, gramsPerPiece: 170 } # nearest food
grouper: { parent: white-fish, substitutes: [snapper], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26178, gramsPerPiece: 170 }
whiting: { parent: white-fish, allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26095, gramsPerPiece: 92 }
branzino: { synonyms: [whole sea bass, whole branzino], substitutes: [sea-bream], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26206, gramsPerPiece: 450, refusePercent: 45 }
sea-bream: { synonyms: [dorade, bream, porgy], substitutes: [branzino], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26088, gramsPerPiece: 450, refusePercent: 50 }
trout: { synonyms: [rainbow trout, steelhead, ocean trout, sea trout], substitutes: [arctic-char], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:27009, gramsPerPiece: 140 }
arctic-char: { name: Arctic char, substitutes: [salmon], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26171, gramsPerPiece: 170 }
tuna-steak: { plural: tuna steaks, synonyms: [fresh tuna, ahi tuna, ahi, yellowfin tuna, tuna fillet, raw tuna], substitutes: [swordfish], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26064, gramsPerPiece: 170 }
swordfish: { synonyms: [swordfish steak], substitutes: [tuna-steak], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26082, gramsPerPiece: 170 }
mackerel: { allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26051, gramsPerPiece: 112 }
fresh-sardine: { plural: fresh sardines, synonyms: [whole sardine], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26065, gramsPerPiece: 60, refusePercent: 35 }
herring: { allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26011 }
smoked-haddock: { synonyms: [finnan haddie], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:26090, gramsPerPiece: 170 }
smoked-mackerel: { allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:26087, gramsPerPiece: 80 }
smoked-trout: { substitutes: [smoked-salmon], allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:27029 }
salt-cod: { synonyms: [bacalao, dried cod, salted cod], allergens: [fish], strictestDiet: pescatarian, rawProtein: seafood }
fish-roe: { synonyms: [caviar, salmon roe, tobiko], allergens: [fish], strictestDiet: pescatarian }

# Shellfish
shrimp: { synonyms: [prawn], allergens: [crustaceans, sulfites], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10021, gramsPerCup: 145, gramsPerPiece: 14 }
jumbo-shrimp: { synonyms: [king prawn, tiger prawn], parent: shrimp, allergens: [crustaceans, sulfites], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10021, gramsPerPiece: 22 }
shell-on-shrimp: { name: shell-on shrimp, synonyms: [shell-on prawn], parent: shrimp, allergens: [crustaceans, sulfites], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10021, gramsPerPiece: 22, refusePercent: 15 }
cooked-shrimp: { synonyms: [cooked prawn], allergens: [crustaceans, sulfites], strictestDiet: pescatarian, nutrientRef: ciqual:10086, gramsPerCup: 145, gramsPerPiece: 10 }
scallop: { plural: scallops, allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10045, gramsPerPiece: 30 }
sea-scallop: { plural: sea scallops, synonyms: [king scallop], parent: scallop, allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10045, gramsPerPiece: 30 }
bay-scallop: { plural: bay scallops, synonyms: [queen scallop], parent: scallop, allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10045, gramsPerPiece: 6 }
crabmeat: { synonyms: [crab, crab meat, lump crabmeat, lump crab meat, white crab meat], substitutes: [imitation-crab], allergens: [crustaceans], strictestDiet: pescatarian, nutrientRef: ciqual:10025, gramsPerCup: 135, gramsPerUnit: { can: 125 } }
crab-leg: { plural: crab legs, synonyms: [king crab leg, snow crab leg], allergens: [crustaceans], strictestDiet: pescatarian, nutrientRef: usda:15137, gramsPerPiece: 240, refusePercent: 45 }
imitation-crab: { synonyms: [surimi, crab stick, imitation crabmeat], substitutes: [crabmeat], allergens: [gluten, crustaceans, eggs, fish, soy], strictestDiet: pescatarian, nutrientRef: ciqual:26046, gramsPerCup: 140, gramsPerPiece: 17 }
lobster: { plural: lobsters, synonyms: [lobster meat], allergens: [crustaceans], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10010, gramsPerPiece: 600, refusePercent: 70 }
lobster-tail: { plural: lobster tails, parent: lobster, allergens: [crustaceans, sulfites], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10010, gramsPerPiece: 140, refusePercent: 35 }
crawfish: { synonyms: [crayfish, yabby], allergens: [crustaceans], strictestDiet: pescatarian, rawProtein: seafood }
langoustine: { plural: langoustines, synonyms: [scampi], allergens: [crustaceans, sulfites], strictestDiet: pescatarian, rawProtein: seafood }
mussel: { plural: mussels, allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10014, gramsPerPiece: 25, refusePercent: 60 }
clam: { plural: clams, synonyms: [littleneck clam, cockle, pipi], allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10017, gramsPerPiece: 50, refusePercent: 80 }
oyster: { plural: oysters, allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10011, gramsPerPiece: 100, refusePercent: 85 }
squid: { synonyms: [calamari, squid ring, squid tube, calamari ring], allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10001, gramsPerCup: 140, gramsPerPiece: 85 }
octopus: { allergens: [molluscs], strictestDiet: pescatarian, rawProtein: seafood, nutrientRef: ciqual:10018 }
