# Nuts and seeds
almond: { plural: almonds, allergens: [nuts], nutrientRef: ciqual:15000, gramsPerCup: 143, gramsPerPiece: 1.2 }
sliced-almonds: { synonyms: [flaked almonds], parent: almond, substitutes: [slivered-almonds], allergens: [nuts], nutrientRef: ciqual:15000, gramsPerCup: 92 }
slivered-almonds: { parent: almond, substitutes: [sliced-almonds], allergens: [nuts], nutrientRef: ciqual:15041, gramsPerCup: 108 }
blanched-almond: { plural: blanched almonds, synonyms: [Marcona almond], parent: almond, allergens: [nuts], nutrientRef: ciqual:15041, gramsPerCup: 145, gramsPerPiece: 1.2 }
brazil-nut: { name: Brazil nut, plural: Brazil nuts, allergens: [nuts], nutrientRef: ciqual:15008, gramsPerCup: 133 }
cashew: { plural: cashews, synonyms: [cashew nut], substitutes: [peanut, almond], allergens: [nuts], nutrientRef: ciqual:15054, gramsPerCup: 137 }
chestnut: { plural: chestnuts, allergens: [nuts], nutrientRef: ciqual:15024, gramsPerCup: 145, gramsPerPiece: 13, refusePercent: 26 }
hazelnut: { plural: hazelnuts, synonyms: [filbert], substitutes: [almond], allergens: [nuts], nutrientRef: ciqual:15004, gramsPerCup: 125 }
macadamia-nut: { plural: macadamia nuts, synonyms: [macadamia], substitutes: [cashew], allergens: [nuts], nutrientRef: ciqual:15027, gramsPerCup: 134 }
peanut: { plural: peanuts, synonyms: [dry-roasted peanut, groundnut], substitutes: [cashew], allergens: [peanuts], nutrientRef: ciqual:15053, gramsPerCup: 146 }
pecan: { plural: pecans, synonyms: [pecan nut], substitutes: [walnut], allergens: [nuts], nutrientRef: ciqual:15026, gramsPerCup: 109, gramsPerPiece: 1.5 }
pine-nut: { plural: pine nuts, synonyms: [pignoli, pine kernel], substitutes: [almond], allergens: [nuts], nutrientRef: ciqual:15025, gramsPerCup: 135 }
pistachio: { plural: pistachios, synonyms: [pistachio nut], substitutes: [almond], allergens: [nuts], nutrientRef: ciqual:15044, gramsPerCup: 123 }
walnut: { plural: walnuts, substitutes: [pecan], allergens: [nuts], nutrientRef: ciqual:15005, gramsPerCup: 117, gramsPerPiece: 4 }
mixed-nuts: { synonyms: [nuts], allergens: [peanuts, nuts], nutrientRef: usda:12135, gramsPerCup: 137 }
chia-seed: { plural: chia seeds, synonyms: [chia], substitutes: [flaxseed], nutrientRef: ciqual:15034, gramsPerCup: 170 } # nearest food
flaxseed: { synonyms: [linseed, flax], substitutes: [chia-seed], nutrientRef: ciqual:15034, gramsPerCup: 168 }
ground-flaxseed: { synonyms: [flaxseed meal, flax meal], parent: flaxseed, nutrientRef: ciqual:15034, gramsPerCup: 112 }
hemp-seed: { plural: hemp seeds, synonyms: [hemp heart], nutrientRef: ciqual:15063, gramsPerCup: 160 }
pumpkin-seed: { plural: pumpkin seeds, synonyms: [pepita], substitutes: [sunflower-seed], nutrientRef: ciqual:15064, gramsPerCup: 129 }
sunflower-seed: { plural: sunflower seeds, synonyms: [sunflower kernel], substitutes: [pumpkin-seed], nutrientRef: ciqual:15011, gramsPerCup: 140 }

# Dried fruit
raisin: { plural: raisins, substitutes: [dried-cranberry, dried-currant], nutrientRef: ciqual:13046, gramsPerCup: 150 }
golden-raisin: { plural: golden raisins, synonyms: [sultana], parent: raisin, allergens: [sulfites], nutrientRef: usda:09297, gramsPerCup: 150 }
dried-currant: { plural: dried currants, synonyms: [currant, Zante currant], substitutes: [raisin], nutrientRef: usda:09085, gramsPerCup: 144 }
dried-cranberry: { plural: dried cranberries, synonyms: [craisin], substitutes: [raisin, dried-cherry], nutrientRef: ciqual:13178, gramsPerCup: 130 }
dried-cherry: { plural: dried cherries, synonyms: [dried tart cherry, dried sour cherry], substitutes: [dried-cranberry], nutrientRef: usda:09044, gramsPerCup: 160 }
dried-apricot: { plural: dried apricots, allergens: [sulfites], nutrientRef: ciqual:13001, gramsPerCup: 130, gramsPerPiece: 7 }
dried-fig: { plural: dried figs, nutrientRef: ciqual:13013, gramsPerCup: 149, gramsPerPiece: 12 }
dried-apple: { plural: dried apples, allergens: [sulfites], nutrientRef: ciqual:13111, gramsPerCup: 86 }
dried-mango: { allergens: [sulfites] }
mixed-dried-fruit: { synonyms: [dried fruit, dried mixed fruit], allergens: [sulfites], nutrientRef: ciqual:13996, gramsPerCup: 150 }
date: { plural: dates, nutrientRef: ciqual:13011, gramsPerCup: 147, gramsPerPiece: 8 }
medjool-date: { name: Medjool date, plural: Medjool dates, parent: date, nutrientRef: ciqual:13011, gramsPerCup: 147, gramsPerPiece: 26, refusePercent: 8 }
prune: { plural: prunes, synonyms: [dried plum], nutrientRef: ciqual:13042, gramsPerCup: 174, gramsPerPiece: 9.5 }
dried-mushroom: { plural: dried mushrooms, synonyms: [dried shiitake mushroom, dried porcini, dried porcini mushroom], nutrientRef: ciqual:20211, gramsPerCup: 30, gramsPerPiece: 4 }

# Chips, crackers and cookies
tortilla-chip: { plural: tortilla chips, synonyms: [corn chip, nacho chip], nutrientRef: ciqual:38417, gramsPerCup: 30, gramsPerPiece: 2.5 }
potato-chip: { plural: potato chips, synonyms: [crisp, potato crisp], nutrientRef: ciqual:4004, gramsPerCup: 25 }
pita-chip: { plural: pita chips, allergens: [gluten] }
taco-shell: { plural: taco shells, substitutes: [tostada-shell], nutrientRef: usda:18360, gramsPerPiece: 13 }
tostada-shell: { plural: tostada shells, synonyms: [tostada], nutrientRef: usda:18360, gramsPerPiece: 13 } # nearest food
pretzel: { plural: pretzels, allergens: [gluten], nutrientRef: ciqual:38107, gramsPerCup: 45, gramsPerPiece: 3 }
popcorn: { synonyms: [popcorn kernels], nutrientRef: ciqual:9231, gramsPerCup: 8 }
pork-rind: { plural: pork rinds, synonyms: [pork scratchings, chicharrones], strictestDiet: omnivore, nutrientRef: usda:19041, gramsPerCup: 30 }
crispy-fried-onions: { synonyms: [fried onions, French-fried onions, crispy onions, fried shallots, crispy shallots], allergens: [gluten], nutrientRef: ciqual:4004, gramsPerCup: 56 } # nearest food
cracker: { plural: crackers, synonyms: [water cracker], allergens: [gluten], nutrientRef: ciqual:38402, gramsPerCup: 70, gramsPerPiece: 4 }
saltine: { plural: saltines, synonyms: [saltine cracker, soda cracker], parent: cracker, substitutes: [butter-cracker], allergens: [gluten], nutrientRef: usda:18228, gramsPerCup: 70, gramsPerPiece: 3 }
butter-cracker: { plural: butter crackers, synonyms: [Ritz cracker, buttery round cracker], parent: cracker, substitutes: [saltine], allergens: [gluten, soy, milk], strictestDiet: vegetarian, nutrientRef: usda:18229, gramsPerCup: 60, gramsPerPiece: 3.2 }
rice-cake: { plural: rice cakes, nutrientRef: ciqual:7352, gramsPerPiece: 9 }
graham-cracker: { plural: graham crackers, synonyms: [graham cracker crumbs], substitutes: [digestive-biscuit], allergens: [gluten, soy], strictestDiet: vegetarian, nutrientRef: usda:18173, gramsPerCup: 100, gramsPerPiece: 14, gramsPerUnit: { sheet: 14 } }
digestive-biscuit: { plural: digestive biscuits, synonyms: [digestive], substitutes: [graham-cracker], allergens: [gluten, milk], strictestDiet: vegetarian, nutrientRef: ciqual:24020, gramsPerCup: 100, gramsPerPiece: 15 }
chocolate-sandwich-cookie: { plural: chocolate sandwich cookies, synonyms: [Oreo, Oreo cookie], allergens: [gluten, soy], strictestDiet: vegetarian, nutrientRef: ciqual:24224, gramsPerCup: 110, gramsPerPiece: 11.5 }
gingersnap: { plural: gingersnaps, synonyms: [ginger nut, ginger biscuit, gingersnap cookie], allergens: [gluten, soy], strictestDiet: vegetarian, nutrientRef: usda:18172, gramsPerCup: 110, gramsPerPiece: 7 }
speculoos-cookie: { plural: speculoos cookies, synonyms: [Biscoff, speculoos], allergens: [gluten, soy], nutrientRef: ciqual:24009, gramsPerCup: 110, gramsPerPiece: 8 }
vanilla-wafer: { plural: vanilla wafers, allergens: [gluten, eggs, soy, milk], strictestDiet: vegetarian, nutrientRef: usda:18212, gramsPerCup: 80, gramsPerPiece: 4 }
shortbread: { synonyms: [shortbread cookie], allergens: [gluten, milk], strictestDiet: vegetarian, nutrientRef: ciqual:24049, gramsPerPiece: 12 }
ladyfinger: { plural: ladyfingers, synonyms: [sponge finger, savoiardi], allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: ciqual:24430, gramsPerPiece: 8 }
amaretti: { synonyms: [amaretti biscuit, amaretti cookie], allergens: [eggs, nuts], strictestDiet: vegetarian }
meringue: { plural: meringues, synonyms: [meringue nest], allergens: [eggs], strictestDiet: vegetarian, nutrientRef: ciqual:24520, gramsPerPiece: 12 }
